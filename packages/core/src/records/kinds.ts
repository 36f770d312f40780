import equal from 'fast-deep-equal';
import type { FieldsByKind, RecordKind, SetlistItem, SongFields } from './types';

/** How one kind of record behaves under editing and merging. */
export interface KindRules<Fields> {
  blank: Fields;
  /** For each field that holds typed words: what to keep of a value that loses a conflict. */
  lostWords: { [Name in keyof Fields]?: (loser: Fields[Name], winner: Fields[Name]) => string };
  /** A change that leaves the content alone does not bring a deleted record back. */
  leavesContent: (field: keyof Fields, before: Fields, after: Fields) => boolean;
  /** Changes that follow from others. */
  implied?: (before: Fields, changes: Partial<Fields>) => Partial<Fields>;
}

export const RECORD_KINDS = ['songs', 'setlists', 'attachments'] as const satisfies RecordKind[];

const VIEWING_FIELDS = new Set<keyof SongFields>([
  'zoomScale',
  'scrollSpeed',
  'transpose',
  'pickedKey',
  'capo',
]);

function linesLacking(loser: string, winner: string): string {
  const kept = new Set(winner.split('\n'));
  return loser
    .split('\n')
    .filter((line) => !kept.has(line))
    .join('\n');
}

export const remarkOf = (item: SetlistItem) => (item.type === 'song' ? item.note : item.breakLabel);

export function orderAsText(items: SetlistItem[]): string {
  return items
    .map((item) => {
      const name = item.type === 'song' ? item.songTitle : 'Break';
      const remark = remarkOf(item);
      return remark ? `${name} (${remark})` : name;
    })
    .join('\n');
}

const unlessSame = (loser: string, winner: string) => (loser === winner ? '' : loser);

const orderContent = (items: SetlistItem[]) =>
  items.map((item) => (item.type === 'song' ? [item.id, item.songId, item.note] : item));

export const KIND_RULES: { [Kind in RecordKind]: KindRules<FieldsByKind[Kind]> } = {
  songs: {
    blank: {
      title: '',
      artist: null,
      key: null,
      tempoBpm: null,
      durationSec: null,
      lyrics: '',
      notes: '',
      transpose: 0,
      pickedKey: null,
      capo: null,
      zoomScale: 1,
      scrollSpeed: null,
      audioId: null,
      pdfId: null,
      deleted: false,
    },
    lostWords: { lyrics: unlessSame, notes: linesLacking },
    leavesContent: (field) => VIEWING_FIELDS.has(field),
    implied: (song, { key }) => (key === undefined || key === song.key ? {} : { pickedKey: null }),
  },
  setlists: {
    blank: {
      name: '',
      gigDate: null,
      venue: null,
      notes: '',
      copiedFromId: null,
      startTime: null,
      gapSec: null,
      setTargetSec: null,
      items: [],
      deleted: false,
    },
    lostWords: {
      items: (loser, winner) => unlessSame(orderAsText(loser), orderAsText(winner)),
      notes: linesLacking,
    },
    leavesContent: (field, before, after) =>
      field === 'items' && equal(orderContent(before.items), orderContent(after.items)),
  },
  attachments: {
    blank: { songId: '', kind: 'mp3', fileName: '', sizeBytes: 0, remoteKey: null, deleted: false },
    lostWords: {},
    leavesContent: (field) => field === 'remoteKey',
  },
};

export const fieldNames = <Kind extends RecordKind>(kind: Kind) =>
  Object.keys(KIND_RULES[kind].blank) as (keyof FieldsByKind[Kind] & string)[];
