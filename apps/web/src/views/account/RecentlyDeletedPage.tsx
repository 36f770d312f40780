import { useClient } from '@downstage/client';
import { restoreRecords, useRecentlyDeleted, type DeletedRecord } from '@downstage/client/library';
import { formatMoment } from '@downstage/core/time';
import { EMPTY_STATES } from '@downstage/core/wording';
import { ListMusic, Music, Trash, Undo2 } from 'lucide-react';
import { Button, PageHeader, Row, StateCard, VirtualRows } from '../../components/ui';
import { usePageRows } from '../../hooks/usePageRows';

const ROW_HEIGHT = 62;

function DeletedRow({ kind, id, name, deletedAt }: DeletedRecord) {
  const client = useClient();
  return (
    <Row
      role="listitem"
      icon={kind === 'songs' ? Music : ListMusic}
      title={name}
      hint={`Deleted ${formatMoment(deletedAt, client.services.now())}`}
    >
      <Button icon={Undo2} aria-label={`Restore ${name}`} onClick={() => restoreRecords(client, kind, [id])}>
        Restore
      </Button>
    </Row>
  );
}

export function RecentlyDeletedPage() {
  const deleted = useRecentlyDeleted();
  const { virtualizer, listRef } = usePageRows(deleted.length, ROW_HEIGHT);
  return (
    <div className="page form-width">
      <PageHeader
        kicker="Manage"
        title="Recently deleted"
        details="A restored song returns to its places in your setlists."
      />
      {deleted.length > 0 ? (
        <div className="card">
          <VirtualRows ref={listRef} role="list" virtualizer={virtualizer}>
            {(index) => deleted[index] && <DeletedRow {...deleted[index]} />}
          </VirtualRows>
        </div>
      ) : (
        <StateCard icon={Trash} {...EMPTY_STATES.deleted} />
      )}
    </div>
  );
}
