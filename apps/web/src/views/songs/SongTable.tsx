import type { SongSearch } from '@downstage/client/songs';
import { ArrowDown, ArrowUp } from 'lucide-react';
import { useState, type KeyboardEvent } from 'react';
import { flushSync } from 'react-dom';
import { VirtualRows } from '../../components/ui';
import { usePageRows } from '../../hooks/usePageRows';
import { SongTableRow } from './SongTableRow';
import type { Selection } from './useSelection';
import { COLUMNS, SORTS, type TableView } from './useTableView';

const ROW_HEIGHT = 52;
const ROWS_MOVED: Record<string, number> = {
  ArrowDown: 1,
  ArrowUp: -1,
  PageDown: 10,
  PageUp: -10,
  End: Infinity,
  Home: -Infinity,
};

interface SongTableProps {
  search: SongSearch;
  view: TableView;
  onChangeView: (changes: Partial<TableView>) => void;
  selection: Selection;
}

function Headings({ view, onChangeView, selection }: Omit<SongTableProps, 'search'>) {
  const Arrow = view.descending ? ArrowDown : ArrowUp;
  const direction = view.descending ? 'descending' : 'ascending';
  return (
    <div role="row" aria-rowindex={1} className="song-row song-headings">
      <div role="columnheader" className="column-tick">
        <label>
          <input
            type="checkbox"
            aria-label="Select all"
            checked={selection.hasAll}
            onChange={selection.toggleAll}
          />
        </label>
      </div>
      {SORTS.map((sort) => (
        <div
          key={sort}
          role="columnheader"
          aria-sort={sort === view.sort ? direction : undefined}
          className={`column-${sort}`}
        >
          <button
            type="button"
            onClick={() => onChangeView({ sort, descending: sort === view.sort && !view.descending })}
          >
            {COLUMNS[sort]}
            {sort === view.sort && <Arrow />}
          </button>
        </div>
      ))}
    </div>
  );
}

/** The rows are one stop for Tab, however many there are. Arrows move among them, Space selects and Enter opens. */
export function SongTable({ search: { ids, lyricQueryFor }, ...headings }: SongTableProps) {
  const { selection } = headings;
  const within = (index: number) => Math.max(0, Math.min(index, ids.length - 1));
  const [focused, setFocused] = useState(0);
  const current = within(focused);
  const { virtualizer, listRef } = usePageRows(ids.length, ROW_HEIGHT, current);

  function onKeyDown(event: KeyboardEvent) {
    const step = ROWS_MOVED[event.key];
    if (step === undefined && event.key !== ' ') return;
    event.preventDefault();
    if (step === undefined) selection.toggle(ids[current] ?? '', event.shiftKey);
    else flushSync(() => setFocused(within(current + step)));
    event.currentTarget.querySelector<HTMLElement>('[tabindex="0"]')?.focus();
  }

  return (
    <div role="table" aria-label="Songs" aria-rowcount={ids.length + 1} className="song-table">
      <Headings {...headings} />
      <VirtualRows ref={listRef} role="rowgroup" virtualizer={virtualizer} onKeyDown={onKeyDown}>
        {(index) => (
          <SongTableRow
            songId={ids[index] ?? ''}
            index={index}
            lyricQuery={lyricQueryFor(index)}
            isCurrent={index === current}
            selection={selection}
            onFocus={() => setFocused(index)}
          />
        )}
      </VirtualRows>
    </div>
  );
}
