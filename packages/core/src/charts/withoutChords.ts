import { readWordless } from '../chords';
import type { ChartLine, Segment } from './types';

/** Joins the words that chords had parted, and closes the gaps that were typed to make room for them. */
function cuesAndWords(segments: Segment[]): Segment[] {
  const kept: Segment[] = [];
  for (const segment of segments) {
    const previous = kept.at(-1);
    if (segment.isCue) kept.push({ ...segment });
    else if (previous) previous.text += segment.text;
    else if (segment.text.trim()) kept.push({ above: null, isCue: false, text: segment.text.trimStart() });
  }
  return kept.map((segment) => ({ ...segment, text: segment.text.replace(/ {2,}/g, ' ') }));
}

function strip(line: ChartLine): ChartLine | null {
  if (line.kind === 'lyric') {
    const segments = cuesAndWords(line.segments);
    return segments.length > 0 ? { ...line, segments } : null;
  }
  if (line.kind === 'grid' || (line.kind === 'comment' && line.spans.some(({ isChord }) => isChord))) {
    const text = line.spans.map((span) => (span.isChord ? '' : span.text)).join('');
    return readWordless(text) ? null : { ...line, spans: [{ text, isChord: false }] };
  }
  return line;
}

/** The lines for a singer: words and cues stay, and lines that held only chords go. */
export function withoutChords(lines: ChartLine[]): ChartLine[] {
  const kept = lines.flatMap((line) => strip(line) ?? []);
  return kept.filter(({ kind }, index) => kind !== 'blank' || (kept[index - 1]?.kind ?? 'blank') !== 'blank');
}
