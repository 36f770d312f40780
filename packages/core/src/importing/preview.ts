import { durationLabel, tempoLabel } from '../songs';
import { countOf, dotted, formatCount } from '../text';
import type { PlannedFiles } from './catalogue';
import { validRowsIn, type ImportPlan } from './plan';
import type { Remark, SongDetails } from './types';

export type PreviewGroup = 'songs' | 'errors' | 'warnings' | 'skipped';

export type PreviewItem =
  | { type: 'heading'; text: string }
  | { type: 'remark'; group: Exclude<PreviewGroup, 'songs'>; place: string; message: string }
  | { type: 'song'; title: string; songKey: string | null; details: string };

export function previewCounts(plan: ImportPlan): { group: PreviewGroup; count: number; label: string }[] {
  const { errors, warnings, skipped } = plan;
  return [
    { group: 'songs', count: validRowsIn(plan), label: 'to import' },
    { group: 'errors', count: errors.length, label: errors.length === 1 ? 'error' : 'errors' },
    { group: 'warnings', count: warnings.length, label: warnings.length === 1 ? 'warning' : 'warnings' },
    { group: 'skipped', count: skipped.length, label: 'skipped' },
  ];
}

/** "Line 3", or "songs.csv · Line 3" among several files. */
export const placeOfRemark = ({ file, line }: Remark, namesFile: boolean) =>
  line === null ? file : dotted(namesFile && file, `Line ${line}`);

const timing = ({ tempoBpm = null, durationSec = null }: Partial<SongDetails>) =>
  dotted(tempoLabel({ tempoBpm }), durationLabel({ durationSec }));

const fileNames = (files: PlannedFiles) => dotted(...Object.keys(files)).toUpperCase();

const songItem = ({ title, key }: { title: string; key: string | null }, details: string): PreviewItem => ({
  type: 'song',
  title,
  songKey: key,
  details,
});

const headed = (text: string, items: PreviewItem[]): PreviewItem[] =>
  items.length > 0 ? [{ type: 'heading', text }, ...items] : [];

/** The preview as one flat list, with what needs attention first. */
export function previewItems(
  plan: ImportPlan,
  view: { only: PreviewGroup | null; fillsIn: boolean; namesFiles: boolean },
): PreviewItem[] {
  const shows = (group: PreviewGroup) => (view.only ?? group) === group;
  const remarks = (group: Exclude<PreviewGroup, 'songs'>) =>
    (shows(group) ? plan[group] : []).map((remark): PreviewItem => ({
      type: 'remark',
      group,
      place: placeOfRemark(remark, view.namesFiles),
      message: remark.message,
    }));
  const { songs = [], fillIns = [], attachments = [] } = shows('songs') ? plan : {};

  return [
    headed('Errors', remarks('errors')),
    headed('Warnings', remarks('warnings')),
    headed(
      'To fill in',
      (view.fillsIn ? fillIns : []).map(({ song, fillIn }) =>
        songItem(
          song,
          `Adds ${dotted(fillIn.key && `key ${fillIn.key}`, timing(fillIn), fillIn.lyrics && 'lyrics')}`,
        ),
      ),
    ),
    headed('Skipped', remarks('skipped')),
    headed(
      'To attach to your songs',
      attachments.map(({ song, files }) => songItem(song, dotted(song.artist, fileNames(files)))),
    ),
    headed(
      'New songs',
      songs.map(({ song, files }) => songItem(song, dotted(song.artist, timing(song), fileNames(files)))),
    ),
  ].flat();
}

export const fillInOffer = ({ fillIns }: ImportPlan) =>
  `Adds the key, tempo, length or lyrics that ${formatCount(fillIns.length)} of your songs ${fillIns.length === 1 ? 'lacks' : 'lack'}. Nothing is overwritten.`;

/** The library's songs that confirming would change. */
export const updatesIn = (plan: ImportPlan, fillsIn: boolean) => [
  ...new Set([...plan.attachments, ...(fillsIn ? plan.fillIns : [])]),
];

function outcome(plan: ImportPlan, fillsIn: boolean, add: string, update: string): string | null {
  const [added, updated] = [plan.songs.length, updatesIn(plan, fillsIn).length];
  if (added === 0) return updated === 0 ? null : `${update} ${countOf(updated, 'song')}`;
  return `${add} ${countOf(added, 'song')}${updated > 0 ? `, ${update.toLowerCase()} ${formatCount(updated)}` : ''}`;
}

/** "Import 12 songs, update 3", or null when there is nothing to do. */
export const confirmLabel = (plan: ImportPlan, fillsIn: boolean) =>
  outcome(plan, fillsIn, 'Import', 'Update');
export const doneLabel = (plan: ImportPlan, fillsIn: boolean) =>
  outcome(plan, fillsIn, 'Imported', 'Updated');

/** "songs.csv", "45 files" */
export const selectionLabel = (files: readonly { name: string }[]) =>
  (files.length === 1 && files[0]?.name) || countOf(files.length, 'file');
