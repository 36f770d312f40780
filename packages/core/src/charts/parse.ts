import { ChartBuilder } from './ChartBuilder';
import { blockKind, directivesIn, readDirective } from './directives';
import { readHeading } from './headings';
import { readOnSongLine } from './onSong';
import { isRemark, splitEnclosed, splitLines } from './source';
import type { WrittenChart } from './types';

const MARKUP = /[[{]/;

/** Whether the next section directive closes a tab or a grid. */
function blockIsClosed(lines: string[], from: number): boolean {
  for (let index = from; index < lines.length; index++) {
    for (const directive of directivesIn(lines[index] ?? '')) {
      if (directive.kind === 'start') return false;
      if (directive.kind === 'end') return blockKind(directive.section) !== null;
    }
  }
  return false;
}

/** OnSong files may open with a bare title and artist, right above their tagged lines. */
function untaggedHeader(lines: string[]): string[] {
  const top = lines.slice(0, 3).map((line) => line.trim());
  const untagged = top.slice(0, Math.max(top.findIndex(readOnSongLine), 0));
  const isPlain = (line: string) =>
    line !== '' && !MARKUP.test(line) && !isRemark(line) && !line.includes(':');
  return untagged.every(isPlain) && !top.some((line) => /^title ?:/i.test(line)) ? untagged : [];
}

/** Reads a chart's structure and leaves its chords as typed. It accepts any text, in time linear in its length. */
export function parseChart(lyrics: string): WrittenChart {
  const lines = splitLines(lyrics);
  const builder = new ChartBuilder();
  let isPastHeader = false;
  let isInClosedBlock = false;

  function readText(text: string): void {
    if (builder.block) return builder.addText(builder.block, text.trimEnd());
    const trimmed = text.trim();
    if (trimmed === '') return;
    const tagged = isPastHeader ? null : readOnSongLine(trimmed);
    if (tagged) return builder.apply(tagged);

    const heading = readHeading(trimmed);
    // Tags that have no meaning here, such as "Flow:", may stand among those that do.
    isPastHeader ||= heading !== null || !/^[\w ]{1,20}: /.test(trimmed);
    if (heading === null) builder.addLyric(trimmed);
    else builder.addHeading(heading);
  }

  function readPart(part: string, index: number): void {
    if (index % 2 === 0) return readText(part);
    const directive = readDirective(part);
    if (directive.kind === 'start') isInClosedBlock = false;
    builder.apply(directive);
  }

  const untagged = untaggedHeader(lines);
  untagged.forEach((value, index) =>
    builder.apply({ kind: 'field', field: index ? 'artist' : 'title', value }),
  );

  for (let index = untagged.length; index < lines.length; index++) {
    const line = lines[index] ?? '';
    if (line.trim() === '') {
      // A tab that is never closed ends here, rather than swallowing the rest of the song.
      if (builder.block) isInClosedBlock ||= blockIsClosed(lines, index);
      if (!isInClosedBlock) builder.block = null;
      builder.addBlank();
    } else if (isRemark(line)) continue;
    else if (line.includes('{')) splitEnclosed(line, '{', '}').forEach(readPart);
    else readText(line);
  }
  return builder.finish();
}
