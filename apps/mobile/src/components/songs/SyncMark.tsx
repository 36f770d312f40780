import type { SyncMark as Mark } from '@downstage/client/storage';
import { useShownSyncState } from '@downstage/client/sync';
import { Label } from '../ui';

/** "Pending" or "Conflict" on a row, and nothing while all is well. */
export function SyncMark({ record }: { record: Mark }) {
  const state = useShownSyncState(record);
  if (state !== 'pending' && state !== 'conflict') return null;
  return (
    <Label variant="small" tone={state === 'pending' ? 'amber' : 'red'}>
      {state === 'pending' ? 'Pending' : 'Conflict'}
    </Label>
  );
}
