import Cloud from 'lucide-react-native/icons/cloud';
import { useTransition } from 'react';
import { Button, Row } from '../ui';
import { useDropboxLink } from './useDropboxLink';

export const THROUGH_THE_PICKER =
  'With the Dropbox app installed, your Dropbox appears in the system’s file picker';

export function DropboxRow() {
  const { cloudFiles, linked, connect, disconnect } = useDropboxLink();
  const [busy, start] = useTransition();
  if (!cloudFiles) return <Row icon={Cloud} title="Dropbox" hint={THROUGH_THE_PICKER} />;

  const [label, change] = linked ? ['Disconnect', disconnect] : ['Connect', connect];
  return (
    <Row icon={Cloud} title="Dropbox" hint={linked ? 'Connected' : 'Not connected'}>
      <Button
        kind="plain"
        label={label}
        aria-label={`${label} Dropbox`}
        busy={busy}
        onPress={() => start(async () => void (await change()))}
      />
    </Row>
  );
}
