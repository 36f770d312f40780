import { parseKey } from '../chords';
import { blockKind, type Directive } from './directives';
import { namesChorus } from './headings';
import { splitSegments } from './source';
import type { ChartHeader, HeaderField, WrittenChart, WrittenLine } from './types';

/** Past this many characters of repeats, `{chorus}` shows its heading alone, so a chart cannot grow without end. */
const MOST_RECALLED = 500_000;

const capitalised = (name: string) => name.charAt(0).toUpperCase() + name.slice(1).replace(/_/g, ' ');

/** Collects a chart's lines, keeping track of the section that each falls in. */
export class ChartBuilder {
  /** Set inside a tab or a grid. */
  block: 'tab' | 'grid' | null = null;

  private readonly header: ChartHeader = {};
  private readonly latest: ChartHeader = {};
  private readonly lines: WrittenLine[] = [];
  private readonly brackets: WrittenChart['brackets'] = new Map();
  /** A chorus under a plain heading has no closing directive, so a blank line ends it. */
  private chorusEndsAt: 'directive' | 'blank' | null = null;
  private hasLyrics = false;
  private isChorusEmpty = true;
  private latestChorus = { lines: [] as WrittenLine[], size: 0 };
  private recalledSize = 0;

  addLyric(text: string): void {
    this.hasLyrics = true;
    const segments = splitSegments(text);
    for (const segment of segments) {
      if (segment.above === null) continue;
      const alike = this.brackets.get(segment.above);
      if (alike) alike.push(segment);
      else this.brackets.set(segment.above, [segment]);
    }
    this.add({ kind: 'lyric', inChorus: this.chorusEndsAt !== null, segments }, text.length);
  }

  addText(kind: 'tab' | 'grid' | 'comment' | 'smallPrint' | 'keyChange', text: string): void {
    if (text) this.add({ kind, inChorus: this.chorusEndsAt !== null, text }, text.length);
  }

  addHeading(text: string): void {
    const isChorus = namesChorus(text);
    const labelsOpenChorus = this.chorusEndsAt === 'directive' && (isChorus || this.isChorusEmpty);
    if (!labelsOpenChorus) this.openSection(isChorus ? 'blank' : null);
    this.addLabel(text);
  }

  addBlank(): void {
    if (this.chorusEndsAt === 'blank' && !this.isChorusEmpty) this.chorusEndsAt = null;
    const previous = this.lines.at(-1)?.kind ?? 'blank';
    if (previous !== 'blank') this.lines.push({ kind: 'blank', inChorus: false });
  }

  apply(directive: Directive): void {
    switch (directive.kind) {
      case 'field':
        return this.setField(directive.field, directive.value);
      case 'comment':
        return this.addText('comment', directive.text);
      case 'otherField':
        return this.addText(this.hasLyrics ? 'comment' : 'smallPrint', directive.text);
      case 'start':
        return this.start(directive.section, directive.label);
      case 'recall':
        return this.recallChorus(directive.label);
      case 'end':
        // A tab or a grid may stand inside a chorus.
        if (!blockKind(directive.section)) this.chorusEndsAt = null;
        this.block = null;
        return;
      case 'newSong':
        this.openSection(null);
        return this.addBlank();
    }
  }

  finish(): WrittenChart {
    if (this.lines.at(-1)?.kind === 'blank') this.lines.pop();
    return { header: this.header, lines: this.lines, brackets: this.brackets };
  }

  private add(line: WrittenLine, size: number): void {
    if (line.inChorus) {
      const previous = this.lines.at(-1);
      if (this.isChorusEmpty) this.latestChorus = { lines: [], size: 0 };
      else if (previous?.kind === 'blank')
        this.latestChorus.lines.push(Object.assign(previous, { inChorus: true }));
      this.isChorusEmpty = false;
      this.latestChorus.lines.push(line);
      this.latestChorus.size += size + 1;
    }
    this.lines.push(line);
  }

  private addLabel(text: string): void {
    // Many files name a section twice, as "Chorus:" and then {soc}.
    const previous = this.lines.at(-1);
    if (previous?.kind === 'heading' && previous.text === text) this.lines.pop();
    this.lines.push({ kind: 'heading', inChorus: this.chorusEndsAt !== null, text });
  }

  private openSection(chorusEndsAt: 'directive' | 'blank' | null): void {
    this.block = null;
    this.chorusEndsAt = chorusEndsAt;
    this.isChorusEmpty = true;
  }

  private start(section: string, label: string): void {
    const block = blockKind(section);
    if (block) {
      this.block = block;
      const isGridShape = /^[\dx+ ]*$/.test(label);
      if (!isGridShape) this.addLabel(label);
    } else {
      this.openSection(section === 'chorus' ? 'directive' : null);
      this.addLabel(label || capitalised(section));
    }
  }

  private recallChorus(label: string): void {
    this.openSection(null);
    this.lines.push({ kind: 'heading', inChorus: true, text: label || 'Chorus' });
    this.recalledSize += this.latestChorus.size;
    if (this.recalledSize <= MOST_RECALLED) this.latestChorus.lines.forEach((line) => this.lines.push(line));
  }

  /** The first value goes in the header. One that differs later is a change in mid-song, shown where it falls. */
  private setField(field: HeaderField, value: string): void {
    if (value === '' || value === this.latest[field]) return;
    this.latest[field] = value;
    const isUnreadableKey = field === 'key' && parseKey(value) === null;
    if (this.header[field] === undefined) {
      this.header[field] = value;
      if (!isUnreadableKey) return;
    }
    if (field === 'title') this.addHeading(value);
    else if (field === 'subtitle' || field === 'artist') this.addText('comment', value);
    else if (field === 'key' && !isUnreadableKey) this.addText('keyChange', value);
    else this.addText('comment', `${capitalised(field)}: ${value}`);
  }
}
