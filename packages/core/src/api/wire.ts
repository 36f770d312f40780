import { lastEditedAt, NO_HISTORY, stampFields, type Author } from '../records/edit';
import { fieldNames, KIND_RULES } from '../records/kinds';
import { shownNotes, typedNotes } from '../records/notes';
import type { History, RecordKind, RecordOf, RecordSet, SetlistItem } from '../records/types';
import type { Push, WireItem, WireRecords } from './syncSchemas';

const LAST_ISO_INSTANT = Date.UTC(9999, 11, 31, 23, 59, 59, 999);
const UNNAMED_WRITER = 'api';

const updatedAtOf = (history: History) => Math.min(lastEditedAt(history), LAST_ISO_INSTANT);

/** Names each field, so that what a device adds to a record stays on the device. */
function recordToWire<Kind extends RecordKind>(kind: Kind, record: RecordOf<Kind>) {
  const wire: Record<string, unknown> = { id: record.id };
  for (const field of fieldNames(kind)) {
    if (field !== 'items') wire[field] = field === 'notes' ? shownNotes(record) || null : record[field];
  }
  wire.updatedAt = new Date(updatedAtOf(record.history)).toISOString();
  wire.history = record.history;
  return wire as WireRecords[Kind][number];
}

export function toWire({ songs, setlists, attachments }: RecordSet): WireRecords {
  return {
    songs: songs.map((song) => recordToWire('songs', song)),
    setlists: setlists.map((setlist) => recordToWire('setlists', setlist)),
    items: setlists.flatMap(({ id, items }) =>
      items.map((item, position) => ({ ...item, setlistId: id, position })),
    ),
    attachments: attachments.map((attachment) => recordToWire('attachments', attachment)),
  };
}

type WireRecord = Record<string, unknown> & { id: string; updatedAt?: string; history?: History };

function only<Value>(byField: Record<string, Value>, fields: string[]): Record<string, Value> {
  return Object.fromEntries(Object.entries(byField).filter(([field]) => fields.includes(field)));
}

function historyFromWire(kind: RecordKind, wire: WireRecord, sent: string[], sender: Author): History {
  const { history } = wire;
  const now = wire.updatedAt ? Date.parse(wire.updatedAt) : sender.now;
  const pulled = history && {
    ...history,
    stamps: only(history.stamps, sent),
    seen: only(history.seen, sent),
  };
  const pulledAt = history ? updatedAtOf(history) : Infinity;
  if (pulled && now === pulledAt) return pulled;
  // A script that edits a pulled record moves `updatedAt` on and leaves the history, which says what it saw.
  const base = pulled && now > pulledAt ? pulled : { ...NO_HISTORY, copies: history?.copies ?? [] };
  return stampFields(kind, base, [...sent, 'deleted'], { ...sender, now });
}

function recordFromWire<Kind extends RecordKind>(
  kind: Kind,
  wire: WireRecord,
  sender: Author,
): RecordOf<Kind> {
  const sent = fieldNames(kind).filter((field) => wire[field] !== undefined);
  const history = historyFromWire(kind, wire, sent, sender);
  const values = sent.map(
    (field) =>
      [
        field,
        field === 'notes' ? typedNotes((wire.notes as string | null) ?? '', history.copies) : wire[field],
      ] as const,
  );
  return { ...KIND_RULES[kind].blank, ...Object.fromEntries(values), id: wire.id, history };
}

function itemFromWire(item: WireItem): SetlistItem {
  const { id, songId } = item;
  if (item.type === 'song' && songId) {
    const { songTitle = '', transpose = null, pickedKey = null, capo = null, note = null } = item;
    return { id, type: 'song', songId, songTitle, transpose, pickedKey, capo, note };
  }
  const { breakLabel = null, breakSec = null, setTargetSec = null } = item;
  return { id, type: 'break', breakLabel, breakSec, setTargetSec };
}

function ordersFromWire(items: WireItem[]): Map<string, SetlistItem[]> {
  const orders = new Map<string, SetlistItem[]>();
  for (const item of [...items].sort((a, b) => a.position - b.position)) {
    const order = orders.get(item.setlistId) ?? [];
    order.push(itemFromWire(item));
    orders.set(item.setlistId, order);
  }
  return orders;
}

/** Reads a push, an answer or a page. `now` dates an attachment that comes without a time. */
export function fromWire(message: Push, now: number): RecordSet {
  const { deviceId = UNNAMED_WRITER, songs = [], setlists = [], items, attachments = [] } = message;
  const sender = { writer: deviceId, now };
  const orders = items && ordersFromWire(items);
  return {
    songs: songs.map((song) => recordFromWire('songs', song, sender)),
    setlists: setlists.map((setlist) =>
      recordFromWire('setlists', { ...setlist, items: orders && (orders.get(setlist.id) ?? []) }, sender),
    ),
    attachments: attachments.map((attachment) => recordFromWire('attachments', attachment, sender)),
  };
}
