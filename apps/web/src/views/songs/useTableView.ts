import type { SongSort } from '@downstage/core/library';
import { useEffect, useEffectEvent, useState } from 'react';
import { NavigationType, useLocation, useNavigationType, useSearchParams } from 'react-router';

export const COLUMNS: Record<SongSort, string> = {
  key: 'Key',
  title: 'Title',
  artist: 'Artist',
  tempo: 'Tempo',
  duration: 'Length',
};
export const SORTS = Object.keys(COLUMNS) as SongSort[];

const TYPING_PAUSE_MS = 400;

export interface TableView {
  query: string;
  sort: SongSort;
  descending: boolean;
}

const readView = (address: URLSearchParams): TableView => ({
  query: address.get('q') ?? '',
  sort: SORTS.find((sort) => sort === address.get('sort')) ?? 'title',
  descending: address.get('order') === 'desc',
});

const writeView = ({ query, sort, descending }: TableView) => ({
  ...(query !== '' && { q: query }),
  ...(sort !== 'title' && { sort }),
  ...(descending && { order: 'desc' }),
});

/** The search and the order, which the address keeps. They are state too, since it changes too late to type into. */
export function useTableView() {
  const [address, setAddress] = useSearchParams();
  const { key, state } = useLocation();
  const isOwnChange = useNavigationType() === NavigationType.Replace && state?.fromTable;
  const [view, setView] = useState(() => readView(address));
  const [seenKey, setSeenKey] = useState(key);

  if (key !== seenKey) {
    setSeenKey(key);
    if (!isOwnChange) setView(readView(address));
  }

  const keepInAddress = (kept: TableView) =>
    setAddress(writeView(kept), { replace: true, preventScrollReset: true, state: { fromTable: true } });
  const rememberQuery = () => {
    if (view.query !== readView(address).query) keepInAddress(view);
  };

  // A change of address redraws the whole shell, and Safari allows only so many, so typing waits for a pause.
  const afterPause = useEffectEvent(rememberQuery);
  useEffect(() => {
    const timer = setTimeout(afterPause, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [view.query]);

  function change(changes: Partial<TableView>) {
    const next = { ...view, ...changes };
    scrollTo(0, 0);
    setView(next);
    if (changes.query === undefined) keepInAddress(next);
  }

  return [view, change, rememberQuery] as const;
}
