/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

const NON_ASCII_RUN = /[\u0080-\uffff][^!-~]*/g;
// Accents, Hebrew points and Arabic vowel signs. The marks of other scripts spell the word.
const ACCENT = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05bf-\u05c7]|[\u064b-\u065f]/g;
const APOSTROPHE = /['`‘’ʼ]/g;
// Most gaps are one space already, and passing over those halves the time.
const GAP = /(?! [a-z0-9])[^a-z0-9\u0080-\uffff]+/g;

const foldNonAscii = (run: string) =>
  run
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}\p{M}\p{So}]+/gu, ' ');

/**
 * Text as search and sorting compare it: lower case, no accents or apostrophes,
 * and one space for each run of other punctuation and white space.
 */
export const foldText = (text: string) =>
  text.replace(APOSTROPHE, '').replace(NON_ASCII_RUN, foldNonAscii).toLowerCase().replace(GAP, ' ').trim();

/** Orders folded text. `localeCompare` can stall an Android phone for seconds. */
export const compareText = (one: string, other: string) => (one < other ? -1 : one > other ? 1 : 0);
