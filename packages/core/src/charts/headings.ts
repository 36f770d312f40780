import { isChord, readTokens, readWordless } from '../chords';

const CHORUS = 'chorus|refrain|refr[eé]n|refrão|refräng|ref|coro|estribillo|ritornello';
/** Names that are hardly ever a sung line, so they need no bracket or colon. */
const COMMON_SECTION =
  'verse|chorus|(?:pre|post)[- ]?chorus|refrain|bridge|intro|outro|interlude|instrumental|tag|coda|ending|turnaround|vamp';
const SECTION = [
  COMMON_SECTION,
  CHORUS,
  'solo|end|break|breakdown|hook|riff|link|part|section|reprise|introduction',
  'vers|verso|strophe|strofa|estrofa|couplet|sloka|zwrotka|puente|ponte|pont',
].join('|');
const QUALIFIER =
  '(?:(?:first|second|third|last|final|repeat|half|guitar|piano|bass|\\d(?:st|nd|rd|th|\\.)) )?';
const REPEATS = '\\(?(?:[x×] ?\\d|\\d ?[x×])\\)?';
const NUMBERING = `\\.?(?: ?\\d{1,2}[a-z]?| [a-z]| [ivx]{2,4})?(?: ${REPEATS})?`;

const SECTION_NAME = new RegExp(`^${QUALIFIER}(?:${SECTION})${NUMBERING}$`, 'i');
const BARE_HEADING = new RegExp(`^(?:${COMMON_SECTION})${NUMBERING}$`, 'i');
const ENCLOSED_NAME = new RegExp(`^(?:\\[([^[\\]*][^[\\]]*)\\]|\\(([^()]+)\\)):?(?: +(${REPEATS}))?$`, 'i');
const CHORUS_NAME = new RegExp(`^${QUALIFIER}(?:${CHORUS})(?![a-z])`, 'i');
const LONGEST_HEADING = 200;

export const isSectionName = (text: string) => SECTION_NAME.test(text);
export const namesChorus = (heading: string) => CHORUS_NAME.test(heading);

/** "[Chorus] x2", "(Bridge)", or any words alone in a bracket. */
function enclosedHeading(line: string): string | null {
  const match = ENCLOSED_NAME.exec(line);
  if (!match) return null;
  const [, bracketed, parenthesised = '', repeats] = match;
  const inside = (bracketed ?? parenthesised).trim();
  if (isSectionName(inside)) return repeats ? `${inside} ${repeats}` : inside;
  if (inside === '' || parenthesised || repeats) return null;
  return readWordless(inside) || readTokens(inside, 'letters').some(isChord) ? null : inside;
}

/** The heading that a trimmed line is, as "[Chorus]" and "Verse 2:" are, or null. */
export function readHeading(line: string): string | null {
  if (line.length > LONGEST_HEADING) return null;
  if (line[0] === '[' || line[0] === '(') return enclosedHeading(line);
  if (line[line.length - 1] !== ':') return BARE_HEADING.test(line) && /^[A-Z]/.test(line) ? line : null;
  const name = line.slice(0, -1).trimEnd();
  return isSectionName(name) ? name : null;
}
