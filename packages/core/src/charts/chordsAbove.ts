import { bracketChords, mergeChords, readChordLine, type ChordLine } from './chordLines';
import { blockKind, directivesIn } from './directives';
import { readHeading } from './headings';
import { isRemark, splitLines } from './source';

interface PlainLine {
  text: string;
  /** "fixed" takes no chords: a blank, a heading, or a line that is ChordPro already. */
  role: 'words' | 'tab' | 'fixed';
  chords: ChordLine | null;
}

const TAB_STRING = /^\s{0,8}(?:[A-Ha-h][#b]? ?[|:]{0,2}|\|)[-\d][-\dhpbrsx/\\~|().^* ]{7}/;
const INLINE_CHORD = /\[[A-H][#b]?(?:m|\d|sus|\/|\])/;
/** "G 320003" says how to finger a G, which is true in no other key. */
const FINGERING = /^\s*[A-H]\S{0,10}[\s:=-]+(?:[x\d]-?){5}[x\d](?!\S)/i;
const CHORD_SITE_MARKUP = /\[\/?(?:ch|tab)\]/g;

function classify(text: string): PlainLine[] {
  let isInBlock = false;
  return splitLines(text).map((line): PlainLine => {
    for (const directive of directivesIn(line)) {
      if (directive.kind === 'start') isInBlock = blockKind(directive.section) !== null;
      if (directive.kind === 'end') isInBlock = false;
    }
    const trimmed = line.trim();
    const isChordPro = isInBlock || trimmed.startsWith('{') || isRemark(line) || INLINE_CHORD.test(line);
    if (isChordPro || trimmed === '' || readHeading(trimmed) || FINGERING.test(line))
      return { text: line, role: 'fixed', chords: null };
    if (TAB_STRING.test(line) && line.includes('--')) return { text: line, role: 'tab', chords: null };
    return { text: line, role: 'words', chords: readChordLine(line) };
  });
}

const takesChords = (line?: PlainLine): line is PlainLine => line?.role === 'words' && !line.chords;

function holdsChordLines(lines: PlainLine[], isChordPro: boolean): boolean {
  const doubtful = new Set<string>();
  return lines.some(({ text, chords }, index) => {
    if (!chords || chords.confidence === 'sure') return chords !== null;
    if (isChordPro || !takesChords(lines[index + 1])) return false;
    // "A" above words may be a word itself, but "A" above one line and "Em" above another are chords.
    return chords.confidence === 'likely' || doubtful.add(text.trim()).size > 1;
  });
}

/** A chart with its chords on lines above the words, rewritten as ChordPro. Null if it is not of that kind. */
export function convertChordsAbove(typed: string): string | null {
  const text = typed.includes('[/ch]') ? typed.replace(CHORD_SITE_MARKUP, '') : typed;
  const lines = classify(text);
  if (!holdsChordLines(lines, INLINE_CHORD.test(text))) return null;

  // The chords over a tab line up with its columns, so they go into its block.
  const isTab = (index: number) =>
    lines[index]?.role === 'tab' || (lines[index]?.chords?.label === '' && lines[index + 1]?.role === 'tab');

  return lines
    .flatMap((line, index) => {
      if (isTab(index))
        return [
          isTab(index - 1) ? [] : '{start_of_tab}',
          line.text,
          isTab(index + 1) ? [] : '{end_of_tab}',
        ].flat();
      if (line.chords)
        return line.chords.label === '' && takesChords(lines[index + 1]) ? [] : bracketChords(line.chords);
      const above = lines[index - 1]?.chords;
      return above?.label === '' && line.role === 'words' ? mergeChords(above, line.text) : line.text;
    })
    .join('\n');
}
