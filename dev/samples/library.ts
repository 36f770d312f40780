import {
  createRecord,
  type Attachment,
  type AttachmentKind,
  type BreakItem,
  type RecordSet,
  type SetlistFields,
  type SetlistItem,
  type Song,
  type SongFields,
  type SongItem,
} from '@downstage/core/records';

/** A song's fields, and the files to attach to it. */
export type SongPlan<File = never> = Partial<SongFields & Record<AttachmentKind, File>> & { title: string };

/** A song's title, the same with the item's own values, or a break with its label. */
type ItemPlan =
  | string
  | ({ song: string } & Partial<Pick<SongItem, 'transpose' | 'pickedKey' | 'capo' | 'note'>>)
  | ({ break: string | null } & Partial<Pick<BreakItem, 'breakSec' | 'setTargetSec'>>);

export type SetlistPlan = Partial<Omit<SetlistFields, 'items'>> & { name: string; items?: ItemPlan[] };

/** A library in the fewest words. */
export interface LibraryPlan<File = never> {
  songs?: SongPlan<File>[];
  setlists?: SetlistPlan[];
}

function buildItem(plan: ItemPlan, songs: Map<string, Song>): SetlistItem {
  if (typeof plan === 'string') return buildItem({ song: plan }, songs);
  const id = crypto.randomUUID();
  if ('break' in plan) {
    const { break: breakLabel, ...own } = plan;
    return { id, type: 'break', breakLabel, breakSec: null, setTargetSec: null, ...own };
  }
  const { song: songTitle, ...own } = plan;
  const songId = songs.get(songTitle)?.id;
  if (!songId) throw new Error(`The plan has no song called "${songTitle}".`);
  return {
    id,
    type: 'song',
    songId,
    songTitle,
    transpose: null,
    pickedKey: null,
    capo: null,
    note: null,
    ...own,
  };
}

/** The records that a user would have made, and each attachment's file. */
export function buildLibrary<File extends { name: string; sizeBytes: number }>(plan: LibraryPlan<File>) {
  const author = { writer: crypto.randomUUID(), now: Date.now() };
  const records: RecordSet = { songs: [], setlists: [], attachments: [] };
  const attached: { attachment: Attachment; file: File }[] = [];

  function attach(songId: string, kind: AttachmentKind, file?: File) {
    if (!file) return null;
    const fields = { songId, kind, fileName: file.name, sizeBytes: file.sizeBytes };
    const attachment = createRecord('attachments', crypto.randomUUID(), fields, author);
    records.attachments.push(attachment);
    attached.push({ attachment, file });
    return attachment.id;
  }

  for (const { mp3, pdf, ...fields } of plan.songs ?? []) {
    const id = crypto.randomUUID();
    const files = { audioId: attach(id, 'mp3', mp3), pdfId: attach(id, 'pdf', pdf) };
    records.songs.push(createRecord('songs', id, { ...files, ...fields }, author));
  }

  const byTitle = new Map(records.songs.map((song) => [song.title, song]));
  for (const { items = [], ...fields } of plan.setlists ?? []) {
    const order = items.map((item) => buildItem(item, byTitle));
    records.setlists.push(createRecord('setlists', crypto.randomUUID(), { ...fields, items: order }, author));
  }
  return { records, attached };
}
