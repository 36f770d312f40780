import type { SongFields } from '../records';
import { dotted, foldText } from '../text';
import { wordsOf } from './source';
import type { Chart, ChartLine } from './types';

/** What a line shows, but for whatever stands above its words. */
export function lineText(line: ChartLine): string {
  if ('segments' in line) return wordsOf(line.segments);
  if ('spans' in line) return line.spans.map(({ text }) => text).join('');
  return 'text' in line ? line.text : '';
}

/** A line with its chords in brackets, for when they cannot be drawn above it. */
export function plainText(line: ChartLine): string {
  if (line.kind !== 'lyric') return lineText(line);
  return line.segments.map(({ above, text }) => (above === null ? text : `[${above}]${text}`)).join('');
}

/** The song's fields that a screen shows above the chart by itself. */
export type ShownFields = Partial<Pick<SongFields, 'title' | 'artist' | 'tempoBpm' | 'durationSec'>>;

/** The rest of the header, so that each value shows once: "An old air · 3/4 · Capo 3, G shapes". */
export function chartCaption({ header, capoLabel }: Chart, shown: ShownFields): string {
  const names = [shown.title, shown.artist].map((name) => foldText(name ?? ''));
  const unlessShown = (name?: string) => name !== undefined && !names.includes(foldText(name)) && name;
  return dotted(
    ...new Set([header.title, header.subtitle, header.artist].map(unlessShown)),
    !shown.tempoBpm && header.tempo?.replace(/^\d+$/, '$& BPM'),
    header.time,
    !shown.durationSec && header.duration,
    capoLabel,
  );
}

/** `chords` is what stands above the words, one entry a bracket. `text` is everything else that is shown. */
export function chartContents(chart: Chart): { chords: string[]; text: string } {
  const header = dotted(chartCaption(chart, {}), chart.soundingKey && `Key of ${chart.soundingKey}`);
  const lines = chart.lines.map(lineText);
  return {
    chords: chart.lines.flatMap((line) =>
      line.kind === 'lyric' ? line.segments.flatMap(({ above }) => above ?? []) : [],
    ),
    text: (header ? [header, ...lines] : lines).join('\n'),
  };
}
