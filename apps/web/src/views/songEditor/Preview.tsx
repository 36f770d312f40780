import { readChart } from '@downstage/core/charts';
import { parseKey } from '@downstage/core/chords';
import type { SongForm } from '@downstage/core/songs';
import { useDeferredValue, useId, useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { ChartView } from '../../components/chart/ChartView';

interface PreviewProps {
  texts: SongForm;
  /** How far down the chart to show, from 0 to 1. */
  place: number;
  /** Offered while there are no lyrics. */
  children: ReactNode;
}

/** The chart as it is written, drawn behind the typing so that a long one never slows it. */
export function Preview({ texts, place, children }: PreviewProps) {
  const labelId = useId();
  const { title, artist, key, lyrics } = useDeferredValue(texts);
  const chart = useMemo(() => readChart(lyrics, { key: parseKey(key) }), [lyrics, key]);
  const named = useMemo(() => ({ title, artist }), [title, artist]);

  const pane = useRef<HTMLElement>(null);
  useLayoutEffect(() => {
    const shown = pane.current as HTMLElement;
    shown.scrollTop = place * (shown.scrollHeight - shown.clientHeight);
  }, [chart, place]);

  return (
    <div className="field">
      <h2 id={labelId}>Preview</h2>
      <section ref={pane} aria-labelledby={labelId} tabIndex={0} className="card preview">
        {lyrics.trim() === '' ? (
          <div className="preview-empty">
            <p className="quiet">
              The chart appears here as you type. You can also paste one that has its chords above the words.
            </p>
            {children}
          </div>
        ) : (
          <ChartView chart={chart} song={named} />
        )}
      </section>
    </div>
  );
}
