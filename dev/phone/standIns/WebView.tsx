import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { WebViewProps } from '../../../apps/mobile/src/device/types';
import { CHART_FROM_THE_WEB } from '../../samples/webChart';
import { switches } from '../switches';

/** Contacts nobody: it shows the address that a phone would open, over a chart to copy. */
export function WebView({ url, onError }: WebViewProps) {
  const refused = useStore(switches, ({ refusal }) => refusal !== null);
  useEffect(() => {
    if (refused) onError();
  }, [refused, onError]);

  return (
    <article
      aria-label="Web page"
      style={{
        flex: 1,
        overflow: 'auto',
        padding: 20,
        colorScheme: 'light',
        background: 'white',
        color: '#222',
        userSelect: 'text',
      }}
    >
      <small style={{ overflowWrap: 'anywhere' }}>
        A phone opens <code>{url}</code> here. This page stands in for the results.
      </small>
      <pre style={{ userSelect: 'all' }}>{CHART_FROM_THE_WEB}</pre>
      <button onClick={() => navigator.clipboard.writeText(CHART_FROM_THE_WEB)}>Copy this chart</button>
    </article>
  );
}
