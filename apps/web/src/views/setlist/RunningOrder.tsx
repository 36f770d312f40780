import { useDroppable } from '@dnd-kit/react';
import { useClient } from '@downstage/client';
import { removeRow, type PlannedSetlist } from '@downstage/client/setlists';
import { breakPlaces, type RowOutline, type SetOutline } from '@downstage/core/setlists';
import { EMPTY_STATES } from '@downstage/core/wording';
import { clsx } from 'clsx';
import { ListMusic } from 'lucide-react';
import { useRef } from 'react';
import { StateCard } from '../../components/ui';
import type { Subject } from './dialogs/EditorDialog';
import { OrderRow } from './OrderRow';
import { SetHeading } from './SetHeading';
import { LIBRARY_SONG } from './useDragging';

interface RunningOrderProps {
  planned: PlannedSetlist;
  firstSet: SetOutline | null;
  rows: RowOutline[];
  onOpen: (subject: Subject | null) => void;
}

export function RunningOrder({ planned: { setlist, plan }, firstSet, rows, onOpen }: RunningOrderProps) {
  const client = useClient();
  const list = useRef<HTMLOListElement>(null);
  const end = useDroppable({ id: 'end', accept: LIBRARY_SONG });
  const takesBreak = new Set(breakPlaces(plan).map(({ item }) => item.id));

  function heading(outline: SetOutline | null) {
    const set = outline && plan.sets[outline.number - 1];
    return set && <SetHeading set={outline} onFit={() => onOpen({ type: 'fit', set })} />;
  }

  function remove(row: RowOutline, index: number) {
    // The focus would otherwise go with the row.
    const neighbour = list.current?.children[index + 1] ?? list.current?.children[index - 1];
    neighbour?.querySelector('button')?.focus({ preventScroll: true });
    return client.notices.attempt(removeRow(client, setlist.id, row));
  }

  return (
    <section aria-label="Running order" className="running-order">
      {heading(firstSet)}
      <ol ref={list}>
        {rows.map((row, index) => (
          <OrderRow
            key={row.itemId}
            row={row}
            index={index}
            onOpen={() => onOpen(plan.entries.find(({ item }) => item.id === row.itemId) ?? null)}
            onInsertBreak={
              takesBreak.has(row.itemId)
                ? () => onOpen({ type: 'newBreak', afterItemId: row.itemId })
                : undefined
            }
            onRemove={() => remove(row, index)}
          >
            {row.type === 'break' && heading(row.nextSet)}
          </OrderRow>
        ))}
      </ol>
      <div ref={end.ref} className={clsx('order-end', end.isDropTarget && 'drop-here')}>
        {rows.length === 0 && <StateCard icon={ListMusic} {...EMPTY_STATES.runningOrder} />}
      </div>
    </section>
  );
}
