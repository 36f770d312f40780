import { capoLabel, chordMove, parseKey, soundingKey, type Transposition } from '../chords';
import { commentSpans, gridSpans, showBracket, type ChordReading } from './chordText';
import { parseChart } from './parse';
import type { Chart, ChartLine, WrittenChart, WrittenLine } from './types';
import { withoutChords } from './withoutChords';
import { keyFromChords, notationOf, writtenCapo, writtenKey } from './written';

/** A missing or null `key` or `capo` is taken from the text. */
export interface ChartOptions extends Partial<Transposition> {
  showChords?: boolean;
}

function chordReading(chart: WrittenChart, value: Transposition): ChordReading {
  const capoInText = writtenCapo(chart) ?? 0;
  // New shapes are spelt in their own key, so a song that names none borrows the one its chords suggest.
  const needsKey = value.key === null && Boolean(value.capo) && value.capo !== capoInText;
  const spelt = needsKey ? { ...value, key: keyFromChords(chart), pickedKey: null } : value;
  return { notation: notationOf(chart), move: chordMove(spelt, capoInText) };
}

/** Keeps an endless tab in pieces that can be drawn as they come near. */
const LONGEST_STAVE = 4000;

/** A tab's strings become one line of several rows, so that they slide sideways together. */
function joinStaves(lines: ChartLine[]): ChartLine[] {
  let stave: { text: string } | null = null;
  return lines.filter((line) => {
    if (line.kind === 'tab' && stave && stave.text.length < LONGEST_STAVE) {
      stave.text += `\n${line.text}`;
      return false;
    }
    stave = line.kind === 'tab' ? line : null;
    return true;
  });
}

function showLine(line: WrittenLine, reading: ChordReading, value: Transposition): ChartLine {
  const { inChorus } = line;
  switch (line.kind) {
    case 'lyric':
    case 'blank':
      return line;
    case 'comment':
      return { kind: 'comment', inChorus, spans: commentSpans(line.text, reading) };
    case 'smallPrint':
      return { kind: 'comment', inChorus, spans: commentSpans(line.text, reading), isSmallPrint: true };
    case 'grid':
      return { kind: 'grid', inChorus, spans: gridSpans(line.text, reading) };
    case 'keyChange': {
      const heard: ChordReading = { notation: 'letters', move: chordMove({ ...value, capo: 0 }, 0) };
      const { above } = showBracket(parseKey(line.text, reading.notation) ?? line.text, heard);
      return { kind: 'comment', inChorus, spans: [{ text: `Key: ${above}`, isChord: false }] };
    }
    default:
      return { kind: line.kind, inChorus, text: line.text };
  }
}

/** Uses the written chart up: its segments become the shown ones. */
function showLines(chart: WrittenChart, value: Transposition): ChartLine[] {
  const reading = chordReading(chart, value);
  chart.brackets.forEach((segments, typed) => {
    const { above, isCue } = showBracket(typed, reading);
    for (const segment of segments) {
      segment.above = above;
      segment.isCue = isCue;
    }
  });
  return joinStaves(chart.lines.map((line) => showLine(line, reading, value)));
}

/** A song's text as it is to be drawn. It never throws and never drops a sung word. */
export function readChart(lyrics: string, options: ChartOptions = {}): Chart {
  const chart = parseChart(lyrics);
  const value: Transposition = {
    key: options.key ?? writtenKey(chart),
    transpose: options.transpose ?? 0,
    pickedKey: options.pickedKey ?? null,
    capo: options.capo ?? writtenCapo(chart),
  };
  const lines = showLines(chart, value);
  return {
    header: chart.header,
    soundingKey: soundingKey(value),
    capoLabel: options.showChords === false ? null : capoLabel(value),
    lines: options.showChords === false ? withoutChords(lines) : lines,
  };
}
