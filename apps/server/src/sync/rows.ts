import { toWire, type PushAnswer } from '@downstage/core/api';
import type { RecordKind, RecordOf, RecordSet } from '@downstage/core/records';
import type { RecordRow } from '../stores';

export function recordsIn(rows: RecordRow[]): RecordSet {
  const ofKind = <Kind extends RecordKind>(kind: Kind) =>
    rows.filter((row) => row.kind === kind).map((row) => JSON.parse(row.json) as RecordOf<Kind>);
  return { songs: ofKind('songs'), setlists: ofKind('setlists'), attachments: ofKind('attachments') };
}

export function answerWith(records: RecordSet, ownerId: string): PushAnswer {
  const { songs, setlists, items, attachments } = toWire(records);
  const owned = <Wire extends object>(record: Wire) => Object.assign(record, { ownerId });
  return {
    songs: songs.map(owned),
    setlists: setlists.map(owned),
    items,
    attachments: attachments.map(owned),
  };
}
