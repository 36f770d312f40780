import { useClient } from '@downstage/client';
import { restoreRecords } from '@downstage/client/library';
import type { Stored, SyncMark as Mark } from '@downstage/client/storage';
import { Trash } from 'lucide-react';
import { Banner, Button } from './ui';

/** "Pending" or "Conflict", and nothing while all is well. */
export function SyncMark({ record: { syncState } }: { record: Mark }) {
  if (syncState === 'synced') return null;
  return syncState === 'pending' ? (
    <span className="tag amber">Pending</span>
  ) : (
    <span className="tag red">Conflict</span>
  );
}

/** Says so at the top of its page when a record has been deleted, perhaps elsewhere, or refused by the server. */
export function RecordBanners({
  kind,
  record,
}: {
  kind: 'songs' | 'setlists';
  record: Stored<'songs' | 'setlists'>;
}) {
  const client = useClient();
  return (
    <>
      {record.deleted && (
        <Banner tone="amber" icon={Trash} text="This is in Recently deleted.">
          <Button onClick={() => restoreRecords(client, kind, [record.id])}>Restore</Button>
        </Banner>
      )}
      <Banner text={record.syncMessage && `Not synced. ${record.syncMessage}`} />
    </>
  );
}
