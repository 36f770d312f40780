import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { fileProblem, HEAD_BYTES } from '../attachments';
import { LIMITS, type AttachmentKind } from '../records';
import { fileKindOf, SAVE_AS_CSV, SAVE_AS_TEXT, whyNotImportable } from './fileKinds';
import { IMPORT_LIMITS, ImportRefusal, TOO_MANY_SONGS, TOO_MUCH_TEXT } from './limits';
import { guessMapping, type ColumnMapping } from './sheets/mapping';
import { readSheet, startsWithHeadings, type Sheet } from './sheets/sheet';
import { SAVE_CHART_AS_UTF8, SAVE_SHEET_AS_UTF8 } from './text';
import type { Work } from './work';

interface FileFacts {
  name: string;
  sizeBytes: number;
}

export interface SheetSource {
  kind: 'sheet';
  name: string;
  sheet: Sheet;
  mapping: ColumnMapping;
}

/** A picked file, read and ready to plan with. */
export type Source =
  | SheetSource
  | { kind: 'chart'; name: string; text: string }
  | { kind: AttachmentKind; name: string }
  | { kind: 'refused'; name: string; message: string };

const isText = ({ name }: FileFacts) => ['sheet', 'chart'].includes(fileKindOf(name) ?? '');

export const isTooLarge = (file: FileFacts) =>
  file.sizeBytes > (isText(file) ? IMPORT_LIMITS.textBytes : LIMITS.fileBytes);

/** Throws an `ImportRefusal` past the limits, before anything is read. */
export function checkSelection(files: readonly FileFacts[]): void {
  if (files.length > IMPORT_LIMITS.songs) throw new ImportRefusal(TOO_MANY_SONGS);
  const textBytes = files.filter(isText).reduce((sum, file) => sum + file.sizeBytes, 0);
  if (textBytes > IMPORT_LIMITS.textBytes) throw new ImportRefusal(TOO_MUCH_TEXT);
}

/** How much of a file `readSource` needs. Undefined means all of it. */
export function bytesNeeded(file: FileFacts): number | undefined {
  if (fileKindOf(file.name) === null || isTooLarge(file)) return 0;
  return isText(file) ? undefined : HEAD_BYTES;
}

/** What a file that is named as text turns out to be instead. */
function whyNotText(kind: 'sheet' | 'chart', bytes: Uint8Array): string | null {
  const head = String.fromCharCode(...bytes.subarray(0, 16));
  if (head.startsWith('PK\x03\x04') || head.startsWith('\xd0\xcf\x11\xe0'))
    return kind === 'sheet' ? SAVE_AS_CSV : SAVE_AS_TEXT;
  if (head.startsWith('%PDF-')) return 'This is a PDF. Rename it to end in .pdf, and import it again.';
  return /^(\{\\rtf|<!doctype |<html|<\?xml )/i.test(head) ? SAVE_AS_TEXT : null;
}

/** Files that were joined together keep their byte-order marks, and old ones end in Ctrl-Z. */
function textOf(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes)
    .replace(/\r\r?\n|\r/g, '\n')
    .replaceAll('\ufeff', '');
  return text.endsWith('\x1a') ? text.slice(0, -1) : text;
}

export function* readSource({ name, sizeBytes }: FileFacts, bytes: Uint8Array): Work<Source> {
  const refused = (message: string): Source => ({ kind: 'refused', name, message });
  const kind = fileKindOf(name);
  if (kind === null) return refused(whyNotImportable(name));

  const isMedia = kind === 'mp3' || kind === 'pdf';
  const problem = isMedia ? fileProblem(kind, sizeBytes, bytes) : whyNotText(kind, bytes);
  if (problem) return refused(problem);
  if (isMedia) return { kind, name };

  const text = textOf(bytes);
  // UTF-16 without its mark would otherwise give the same error for every row.
  if (text.slice(0, 16).split('\0').length > 4)
    return refused(kind === 'sheet' ? SAVE_SHEET_AS_UTF8 : SAVE_CHART_AS_UTF8);
  yield;
  if (kind === 'chart' && !(/\.txt$/i.test(name) && startsWithHeadings(text))) return { kind, name, text };
  const sheet = yield* readSheet(text);
  return { kind: 'sheet', name, sheet, mapping: guessMapping(sheet) };
}
