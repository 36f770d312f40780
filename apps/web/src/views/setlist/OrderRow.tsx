import { useSortable } from '@dnd-kit/react/sortable';
import type { RowOutline, SongOutline } from '@downstage/core/setlists';
import { clsx } from 'clsx';
import { Coffee, GripVertical, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { KeyTile } from '../../components/Tiles';
import { IconButton } from '../../components/ui';

function SongKey({ playedKey, isOwnKey }: SongOutline) {
  return (
    <span data-testid="row-key" title={isOwnKey ? 'This setlist only' : undefined}>
      <KeyTile name={playedKey} className={clsx(isOwnKey && 'solid')} />
    </span>
  );
}

interface OrderRowProps {
  row: RowOutline;
  index: number;
  onOpen: () => void;
  onInsertBreak?: () => void;
  onRemove: () => void;
  /** A break carries the heading of the set that it starts. */
  children: ReactNode;
}

export function OrderRow({ row, index, onOpen, onInsertBreak, onRemove, children }: OrderRowProps) {
  const { itemId, title, length, startsAt } = row;
  const { ref, handleRef, isDropTarget, isDragSource } = useSortable({ id: itemId, index, data: { title } });
  const song = row.type === 'song' ? row : null;
  return (
    <li ref={ref} className={clsx(isDropTarget && !isDragSource && 'drop-here')}>
      <div className={clsx('order-row', !song && 'order-break')}>
        <IconButton ref={handleRef} icon={GripVertical} label={`Move ${title}`} className="order-handle" />
        <button type="button" className="order-main" onClick={onOpen}>
          <span className="order-number">{song?.number}</span>{' '}
          {song ? (
            <SongKey {...song} />
          ) : (
            <span className="tile">
              <Coffee />
            </span>
          )}{' '}
          <span className="words one-line">
            <span className="strong" data-testid="row-title">
              {title}
            </span>{' '}
            {song && (song.note || song.details) && (
              <span className="small">
                {song.note && <span className="green order-note">{song.note} </span>}
                {song.details}
              </span>
            )}
          </span>{' '}
          <span className="order-times">
            {startsAt && <span className="small">at {startsAt} </span>}
            <span className="order-length">
              {length ?? (song && <span className="small amber">No length</span>)}
            </span>
          </span>
        </button>
        <span className="order-actions">
          {onInsertBreak && (
            <IconButton
              icon={Coffee}
              label={`Insert break after ${title}`}
              className="order-extra"
              onClick={onInsertBreak}
            />
          )}
          <IconButton icon={X} label={`Remove ${title}`} onClick={onRemove} />
        </span>
      </div>
      {children}
    </li>
  );
}
