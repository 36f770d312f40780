import { isChord, readTokens, readWordless } from '../chords';

const CHORUS = 'chorus|refrain|refr[eé]n|refrão|refräng|ref|coro|estribillo|ritornello';
const COMMON_SECTION = 'verse|chorus|(?:pre|post)[- ]?chorus|bridge|intro|outro|interlude|instrumental';
const SECTION = [
  COMMON_SECTION,
  CHORUS,
  'solo|tag|coda|ending|end|break|breakdown|turnaround|vamp|hook|riff|link|part|section|reprise|introduction',
  'vers|verso|strophe|strofa|estrofa|couplet|sloka|zwrotka|puente|ponte|pont',
].join('|');
const QUALIFIER =
  '(?:(?:first|second|third|last|final|repeat|half|guitar|piano|bass|\\d(?:st|nd|rd|th|\\.)) )?';
const NUMBERING = '\\.?(?: ?\\d{1,2}[a-z]?| [a-z]| [ivx]{2,4})?(?: \\(?(?:[x×] ?\\d|\\d ?[x×])\\)?)?';

const SECTION_NAME = new RegExp(`^${QUALIFIER}(?:${SECTION})${NUMBERING}$`, 'i');
const BARE_HEADING = new RegExp(`^(?:${COMMON_SECTION})(?: \\d{1,2})?$`, 'i');
const CHORUS_NAME = new RegExp(`^${QUALIFIER}(?:${CHORUS})(?![a-z])`, 'i');
const LONGEST_HEADING = 200;
const LONE_BRACKET = /^\[([^[\]*][^[\]]*)\]:?$/;

export const isSectionName = (text: string) => SECTION_NAME.test(text);
export const namesChorus = (heading: string) => CHORUS_NAME.test(heading);

/** The heading that a trimmed line is, as "[Chorus]" and "Verse 2:" are, or null. */
export function readHeading(line: string): string | null {
  if (line.length > LONGEST_HEADING) return null;
  if (line[0] === '[') {
    const inside = LONE_BRACKET.exec(line)?.[1]?.trim();
    if (!inside) return null;
    if (isSectionName(inside)) return inside;
    return readWordless(inside) || readTokens(inside, 'letters').some(isChord) ? null : inside;
  }
  if (line[line.length - 1] !== ':') return BARE_HEADING.test(line) && /^[A-Z]/.test(line) ? line : null;
  const name = line.slice(0, -1).trimEnd();
  return isSectionName(name) ? name : null;
}
