import { ATTACHMENT_FIELD } from '../attachments';
import { LIMITS, type AttachmentKind, type SongFields } from '../records';
import { shorten } from '../text';
import {
  createCatalogue,
  type Catalogue,
  type Entry,
  type KnownSong,
  type LibrarySong,
  type NewSong,
} from './catalogue';
import { chartDrafts } from './chartDrafts';
import { stemOf } from './fileKinds';
import { IMPORT_LIMITS, ImportRefusal, TOO_MANY_SONGS } from './limits';
import { quoted } from './readSong';
import { sheetDrafts } from './sheets/sheetDrafts';
import type { SheetSource, Source } from './sources';
import { hasUnreadableLetters, SAVE_SHEET_AS_UTF8 } from './text';
import type { Draft, Remark } from './types';
import type { Work } from './work';

/** All that an import would do. Making one writes nothing. */
export interface ImportPlan {
  songs: NewSong[];
  /** Library songs that lack a key, tempo, length or lyrics which a skipped duplicate has. */
  fillIns: KnownSong[];
  /** Library songs that get a PDF or an MP3. */
  attachments: KnownSong[];
  errors: Remark[];
  warnings: Remark[];
  skipped: Remark[];
}

interface Planning {
  plan: ImportPlan;
  catalogue: Catalogue;
}

const NO_DETAILS = { artist: null, key: null, tempoBpm: null, durationSec: null, lyrics: '', notes: '' };

export const validRowsIn = ({ songs, attachments }: ImportPlan) => songs.length + attachments.length;
export const rowsIn = (plan: ImportPlan) => validRowsIn(plan) + plan.errors.length + plan.skipped.length;

const isGap = (value: unknown) => value === null || String(value).trim() === '';

/** An import fills a song's gaps and never overwrites. */
export const onlyWhatIsLacking = (
  song: Partial<SongFields>,
  offered: Partial<SongFields>,
): Partial<SongFields> =>
  Object.fromEntries(
    Object.entries(offered).filter(
      ([field, value]) => !isGap(value) && isGap(song[field as keyof SongFields]),
    ),
  );

function addSong({ plan, catalogue }: Planning, entry: NewSong) {
  plan.songs.push(entry);
  catalogue.add(entry);
}

function placeOf(entry: Entry, file: string): string {
  if ('fillIn' in entry) return 'in your library';
  return entry.file === file && entry.line !== null ? `on line ${entry.line}` : `in ${entry.file}`;
}

function planDraft(planning: Planning, file: string, draft: Draft) {
  const { plan, catalogue } = planning;
  const { line } = draft;
  const remark = (list: Remark[], message: string) => void list.push({ file, line, message });
  if ('error' in draft) return remark(plan.errors, draft.error);
  if ('skipped' in draft) return remark(plan.skipped, draft.skipped);

  const { song } = draft;
  const twin = catalogue.duplicateOf(song);
  // A library may hold two arrangements under one name, and its export brings both back.
  if (!twin || (draft.fromExport && 'file' in twin && twin.file === file)) {
    for (const warning of draft.warnings) remark(plan.warnings, warning);
    return addSong(planning, { song, files: {}, file, line });
  }
  remark(plan.skipped, `${quoted(song.title)} is already ${placeOf(twin, file)}.`);
  if (!('fillIn' in twin)) return;
  const { key, tempoBpm, durationSec, lyrics } = song;
  const known = twin.song.hasLyrics ? twin.song : { ...twin.song, lyrics: '' };
  twin.fillIn = { ...onlyWhatIsLacking(known, { key, tempoBpm, durationSec, lyrics }), ...twin.fillIn };
}

function* planDrafts(planning: Planning, file: string, drafts: Iterable<Draft>): Work<void> {
  const before = rowsIn(planning.plan);
  for (const draft of drafts) {
    planDraft(planning, file, draft);
    if (rowsIn(planning.plan) > IMPORT_LIMITS.songs) throw new ImportRefusal(TOO_MANY_SONGS);
    yield;
  }
  if (rowsIn(planning.plan) === before)
    planning.plan.errors.push({ file, line: null, message: 'This file has no songs in it.' });
}

function* planSheet(planning: Planning, { name: file, sheet, mapping }: SheetSource): Work<void> {
  const { errors, warnings } = planning.plan;
  const [first] = sheet.rows;
  const remark = (list: Remark[], message: string) =>
    void list.push({ file, line: first?.line ?? null, message });

  if (first && mapping.columns.title === undefined)
    return remark(
      errors,
      first.fault ?? 'No column is set as the title. Choose the one that holds the songs’ titles.',
    );
  if (mapping.hasHeadings && first?.cells.some(hasUnreadableLetters)) remark(errors, SAVE_SHEET_AS_UTF8);
  if (first && sheet.knownHeadings === 0 && !mapping.hasHeadings)
    remark(
      warnings,
      'No headings such as “Title” were found, so this row is read as a song. Check the columns.',
    );
  yield* planDrafts(planning, file, sheetDrafts(sheet, mapping));
}

/** A PDF is a song of its own, while an MP3 goes to the song that it is named after. */
function planMedia(planning: Planning, file: string, kind: AttachmentKind, index: number) {
  const { plan, catalogue } = planning;
  const remark = (list: Remark[], message: string) => void list.push({ file, line: null, message });
  const song = { ...NO_DETAILS, title: shorten(stemOf(file), LIMITS.titleLength) };
  const matches = kind === 'mp3' ? catalogue.namedBy(song.title) : [catalogue.duplicateOf(song)];
  const [match] = matches;

  if (!match) return addSong(planning, { song, files: { [kind]: index }, file, line: null });
  const title = quoted(match.song.title);
  if (matches.length > 1)
    return remark(
      plan.errors,
      `${matches.length} songs are called ${title}. Attach this file in the editor of the one you mean.`,
    );
  const attached = 'fillIn' in match ? match.song[ATTACHMENT_FIELD[kind]] : null;
  if (attached !== null || kind in match.files)
    return remark(plan.skipped, `${title} already has ${kind === 'mp3' ? 'an MP3' : 'a PDF'}.`);
  match.files[kind] = index;
}

/** Throws an `ImportRefusal` past the limits. */
export function* planImport(sources: readonly Source[], library: Iterable<LibrarySong>): Work<ImportPlan> {
  const plan: ImportPlan = { songs: [], fillIns: [], attachments: [], errors: [], warnings: [], skipped: [] };
  const catalogue = createCatalogue({ findsByFileName: sources.some(({ kind }) => kind === 'mp3') });
  const planning = { plan, catalogue };

  const known = Array.from(library, (song): KnownSong => ({ song, files: {}, fillIn: {} }));
  for (const entry of known) yield catalogue.add(entry);

  for (const source of sources) {
    if (source.kind === 'refused')
      plan.errors.push({ file: source.name, line: null, message: source.message });
    if (source.kind === 'sheet') yield* planSheet(planning, source);
    if (source.kind === 'chart')
      yield* planDrafts(planning, source.name, chartDrafts(source.name, source.text));
  }
  // Files come last, so that they find the songs that were picked along with them.
  for (const kind of ['pdf', 'mp3'] as const)
    for (const [index, source] of sources.entries())
      if (source.kind === kind) yield planMedia(planning, source.name, kind, index);

  return {
    ...plan,
    fillIns: known.filter(({ fillIn }) => Object.keys(fillIn).length > 0),
    attachments: known.filter(({ files }) => Object.keys(files).length > 0),
  };
}
