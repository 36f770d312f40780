export const HEADER_FIELDS = [
  'title',
  'subtitle',
  'artist',
  'key',
  'capo',
  'tempo',
  'time',
  'duration',
] as const;
export type HeaderField = (typeof HEADER_FIELDS)[number];

/** The header's values as they were typed. */
export type ChartHeader = Partial<Record<HeaderField, string>>;

/** Words, and what stands above their first syllable. */
export interface Segment {
  /** One bracket's chords or cue, or null. */
  above: string | null;
  /** Whether that is a cue in words, such as "Coda", rather than a chord. */
  isCue: boolean;
  text: string;
}

/** A stretch of a line whose chords stand among its words. */
export interface Span {
  text: string;
  isChord: boolean;
}

export interface LyricLine {
  kind: 'lyric';
  inChorus: boolean;
  segments: Segment[];
}

interface SpanLine {
  kind: 'comment' | 'grid';
  inChorus: boolean;
  spans: Span[];
  /** A credit above the song, such as "music: …". Drawn large, it would push the first words off the screen. */
  isSmallPrint?: boolean;
}

export type ChartLine =
  | LyricLine
  | { kind: 'heading' | 'tab'; inChorus: boolean; text: string }
  | SpanLine
  | { kind: 'blank'; inChorus: boolean };

export interface Chart {
  header: ChartHeader;
  /** The name of the key that is heard. */
  soundingKey: string | null;
  /** "Capo 3, G shapes", or null. */
  capoLabel: string | null;
  /** Transposing never changes their number, so an index names the same line in every key. */
  lines: ChartLine[];
}

/** A line before its chords are read: `above` holds each bracket as it was typed. */
export type WrittenLine =
  | LyricLine
  | {
      kind: 'heading' | 'tab' | 'comment' | 'smallPrint' | 'grid' | 'keyChange';
      inChorus: boolean;
      text: string;
    }
  | { kind: 'blank'; inChorus: boolean };

export interface WrittenChart {
  header: ChartHeader;
  lines: WrittenLine[];
  /** The segments under each distinct bracket. A song repeats a handful of chords, so each is read once. */
  brackets: Map<string, Segment[]>;
}
