import { byTitle, listedAlike, type ListedSong } from '@downstage/core/library';
import type { AccountLink, Stored, StoredSummary, Written } from '../storage';

/** The library in memory. Every map includes deleted records. */
export interface LibraryState {
  /** False for a moment after launch, while only the first songs are here. */
  complete: boolean;
  /** Set when part of the library could not be read. */
  unreadable: Error | null;
  songs: ReadonlyMap<string, StoredSummary>;
  /** The songs that are not deleted, by title. It changes only when a list's order could. */
  catalogue: readonly ListedSong[];
  /** Whole songs that a screen has asked for, kept up to date from then on. */
  opened: ReadonlyMap<string, Stored<'songs'>>;
  setlists: ReadonlyMap<string, Stored<'setlists'>>;
  attachments: ReadonlyMap<string, Stored<'attachments'>>;
  link: AccountLink | null;
  /** Counts the user's edits, for whoever reacts to them. */
  editCount: number;
}

export const EMPTY_LIBRARY: LibraryState = {
  complete: false,
  unreadable: null,
  songs: new Map(),
  catalogue: [],
  opened: new Map(),
  setlists: new Map(),
  attachments: new Map(),
  link: null,
  editCount: 0,
};

export function withRecords<Item extends { id: string }>(map: ReadonlyMap<string, Item>, items: Item[] = []) {
  if (items.length === 0) return map;
  const next = new Map(map);
  for (const item of items) next.set(item.id, item);
  return next;
}

function catalogueWith({ songs, catalogue }: LibraryState, summaries: StoredSummary[]) {
  const moved = summaries.filter((summary) => {
    const before = songs.get(summary.id);
    return !before || !listedAlike(before, summary);
  });
  if (moved.length === 0) return catalogue;
  const movedIds = new Set(moved.map(({ id }) => id));
  return catalogue
    .filter(({ id }) => !movedIds.has(id))
    .concat(moved.filter(({ deleted }) => !deleted))
    .sort(byTitle);
}

export function withWritten(state: LibraryState, written: Written): LibraryState {
  return {
    ...state,
    songs: withRecords(state.songs, written.summaries),
    catalogue: catalogueWith(state, written.summaries),
    opened: withRecords(
      state.opened,
      written.songs?.filter(({ id }) => state.opened.has(id)),
    ),
    setlists: withRecords(state.setlists, written.setlists),
    attachments: withRecords(state.attachments, written.attachments),
    link: written.link === undefined ? state.link : written.link,
  };
}
