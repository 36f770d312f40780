import { ChartBuilder } from './ChartBuilder';
import { blockKind, directivesIn, readDirective } from './directives';
import { readHeading } from './headings';
import { isTagged, readOnSongLine, untaggedHeader } from './onSong';
import { isRemark, splitEnclosed, splitLines } from './source';
import type { WrittenChart } from './types';

const isOneDirective = (line: string) => line[0] === '{' && /^\{[^{}]*\}$/.test(line);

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

/** Decides what each line of the text is, and hands it to a builder. */
class Parser {
  readonly builder = new ChartBuilder();
  private isPastHeader = false;
  private isInClosedBlock = false;

  read(lines: string[], from: number): void {
    for (let index = from; index < lines.length; index++) {
      const line = lines[index] ?? '';
      const trimmed = line.trim();
      if (trimmed === '') this.readBlank(lines, index);
      else if (isRemark(line)) continue;
      else if (isOneDirective(trimmed)) this.applyDirective(trimmed.slice(1, -1));
      else if (line.includes('{')) this.readMixed(line);
      else this.readText(line, trimmed);
    }
  }

  /** A tab or a grid that is never closed ends at a blank line, rather than swallowing the rest of the song. */
  private readBlank(lines: string[], index: number): void {
    if (this.builder.block) this.isInClosedBlock ||= blockIsClosed(lines, index);
    if (!this.isInClosedBlock) this.builder.block = null;
    this.builder.addBlank();
  }

  private readMixed(line: string): void {
    splitEnclosed(line, '{', '}').forEach((part, index) =>
      index % 2 === 0 ? this.readText(part, part.trim()) : this.applyDirective(part),
    );
  }

  private applyDirective(inside: string): void {
    const directive = readDirective(inside);
    if (directive.kind === 'start') this.isInClosedBlock = false;
    this.builder.apply(directive);
  }

  private readText(text: string, trimmed: string): void {
    const { builder } = this;
    if (trimmed === '') return;
    if (builder.block === 'tab') return builder.addText('tab', text.trimEnd());
    // A grid's chords need no brackets, but many people type them.
    if (builder.block === 'grid')
      return builder.addText('grid', splitEnclosed(text, '[', ']').join('').trimEnd());
    const tagged = this.isPastHeader ? null : readOnSongLine(trimmed);
    if (tagged) return builder.apply(tagged);

    const heading = readHeading(trimmed);
    this.isPastHeader ||= heading !== null || !isTagged(trimmed);
    if (heading === null) builder.addLyric(trimmed);
    else builder.addHeading(heading);
  }
}

/** Reads a chart's structure and leaves its chords as typed. It accepts any text, in time linear in its length. */
export function parseChart(lyrics: string): WrittenChart {
  const lines = splitLines(lyrics);
  const parser = new Parser();
  const untagged = untaggedHeader(lines);
  untagged.forEach((field) => parser.builder.apply(field));
  parser.read(lines, untagged.length);
  return parser.builder.finish();
}
