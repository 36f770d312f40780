import { useClient } from '@downstage/client';
import { useSetting } from '@downstage/client/settings';
import { Switch } from '../ui';

export function ChordsSwitch() {
  const { settings, notices } = useClient();
  return (
    <Switch
      label="Chords"
      checked={useSetting('showChords')}
      onChange={(showChords) => notices.attempt(settings.change({ showChords }))}
    />
  );
}
