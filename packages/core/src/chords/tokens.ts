import { CHORD_PATTERNS, SEPARATORS } from './grammar';
import { moveNoteName, type Move, type Notation } from './notes';

export interface Chord {
  kind: 'chord';
  text: string;
  /** Empty when only the bass changes, as in "/B". */
  root: string;
  suffix: string;
  bass: string;
}

/** A sign is a space, a bar line or "N.C.". A direction tells how to play, as "x2" and "hold" do. */
export type Token = Chord | { kind: 'sign' | 'direction' | 'word'; text: string };

const SIGN = new RegExp(`\\s+|[-–/.%'${SEPARATORS}]|N[./]?C\\b\\.?`, 'iy');
const WORD = new RegExp(`[^${SEPARATORS}]+`, 'y');
const DIRECTION =
  /^(?:[x×]\d*|\d+[x×]?|hold|stop|break|riff|fill|barre?|bars|bass|chord|shape|muted?|once|twice|tacet|then|to|or)$/i;
const ALSO_A_WORD = /^(?:[AE]s?|Des|Do|Re|Mi|Fa|Sol|La|Si)$/i;
const LETTERED_THING =
  /^(?:part|section|verse|chorus|bridge|riff|pattern|figure|theme|tune|plan|teil|(?:ch|vs?|br)\.)$/i;

function matchAt(pattern: RegExp, text: string, index: number) {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

function tokenAt(text: string, index: number, notation: Notation): Token {
  const chord = matchAt(CHORD_PATTERNS[notation], text, index);
  if (chord) {
    const bass = chord[3] ?? chord[4] ?? '';
    return { kind: 'chord', text: chord[0], root: chord[1] ?? '', suffix: chord[2] ?? '', bass };
  }
  const sign = matchAt(SIGN, text, index);
  if (sign) return { kind: 'sign', text: sign[0] };
  const word = matchAt(WORD, text, index)?.[0] ?? text.charAt(index);
  return { kind: DIRECTION.test(word) ? 'direction' : 'word', text: word };
}

/** The A of "A cappella" and the B of "Part B" are no chords. */
function readsAsWord(token: Token, index: number, tokens: Token[]): boolean {
  const before = tokens[index - 1]?.text === ' ' ? tokens[index - 2] : undefined;
  const after = tokens[index + 1]?.text === ' ' ? tokens[index + 2] : undefined;
  if (before?.kind === 'chord' || after?.kind === 'chord') return false;
  if (before) return token.text.length === 1 && LETTERED_THING.test(before.text);
  return after?.kind === 'word' && ALSO_A_WORD.test(token.text);
}

export const isChord = (token: Token): token is Chord => token.kind === 'chord';
export const isWord = (token: Token) => token.kind === 'word';

/** Splits a bracket or a line into its chords and the rest. The tokens' texts add up to the input. */
export function readTokens(text: string, notation: Notation): Token[] {
  const tokens: Token[] = [];
  for (let index = 0; index < text.length;) {
    const token = tokenAt(text, index, notation);
    tokens.push(token);
    index += token.text.length;
  }
  if (tokens.length === 1) return tokens;
  return tokens.map((token, index) =>
    isChord(token) && readsAsWord(token, index, tokens) ? { kind: 'word', text: token.text } : token,
  );
}

/** A token's text after a move. Only a chord's root and bass change, and a null move keeps it as written. */
export function moveToken(token: Token, move: Move | null, notation: Notation): string {
  if (!move || !isChord(token)) return token.text;
  const root = token.root && moveNoteName(token.root, move, notation);
  const bass = token.bass && `/${moveNoteName(token.bass, move, notation)}`;
  return root + token.suffix + bass;
}
