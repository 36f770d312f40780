/** When a field was last edited (milliseconds since 1970), and by which writer. */
export interface Stamp {
  at: number;
  by: string;
}

/** Each writer's latest edit time that went into a field. */
export type Seen = Record<string, number>;

/** Words that lost a conflict. The text is empty once the user has taken it into the notes. */
export interface ConflictCopy {
  key: string;
  text: string;
}

/** What lets two versions of a record merge. A field that was never edited has no stamp. */
export interface History {
  stamps: Record<string, Stamp>;
  seen: Record<string, Seen>;
  copies: ConflictCopy[];
}

export interface CommonFields {
  deleted: boolean;
  /** The typed notes alone. Show and edit `shownNotes(record)`, which adds the conflict copies. */
  notes?: string;
}

export type Versioned<Fields> = Fields & { id: string; history: History };

export interface SongFields {
  title: string;
  artist: string | null;
  key: string | null;
  tempoBpm: number | null;
  durationSec: number | null;
  lyrics: string;
  notes: string;
  transpose: number;
  /** Decides spelling only: `transpose` holds the offset. */
  pickedKey: string | null;
  /** Null means the text's `{capo}`, or none. */
  capo: number | null;
  zoomScale: number;
  scrollSpeed: number | null;
  audioId: string | null;
  pdfId: string | null;
  deleted: boolean;
}

/** A null `transpose`, `pickedKey` or `capo` follows the song. */
export interface SongItem {
  id: string;
  type: 'song';
  songId: string;
  /** The title when the order was saved, so that a losing order can be written out. */
  songTitle: string;
  transpose: number | null;
  pickedKey: string | null;
  capo: number | null;
  note: string | null;
}

export interface BreakItem {
  id: string;
  type: 'break';
  breakLabel: string | null;
  breakSec: number | null;
  /** Target for the set that follows. Null means the setlist's. */
  setTargetSec: number | null;
}

export type SetlistItem = SongItem | BreakItem;

export interface SetlistFields {
  name: string;
  /** YYYY-MM-DD */
  gigDate: string | null;
  venue: string | null;
  notes: string;
  copiedFromId: string | null;
  /** HH:MM, local */
  startTime: string | null;
  gapSec: number | null;
  setTargetSec: number | null;
  /** The running order, items of deleted songs included. An item's position is its index. */
  items: SetlistItem[];
  deleted: boolean;
}

export type AttachmentKind = 'mp3' | 'pdf';

export interface AttachmentFields {
  songId: string;
  kind: AttachmentKind;
  fileName: string;
  sizeBytes: number;
  remoteKey: string | null;
  deleted: boolean;
}

export interface FieldsByKind {
  songs: SongFields;
  setlists: SetlistFields;
  attachments: AttachmentFields;
}

export type RecordKind = keyof FieldsByKind;
export type RecordOf<Kind extends RecordKind> = Versioned<FieldsByKind[Kind]>;
export type RecordSet = { [Kind in RecordKind]: RecordOf<Kind>[] };

export type Song = RecordOf<'songs'>;
export type Setlist = RecordOf<'setlists'>;
export type Attachment = RecordOf<'attachments'>;
