import type { CommonFields, ConflictCopy, History } from './types';

const HEADING = 'Conflict copy';
const GAP = '\n\n';

const blocksOf = (copies: ConflictCopy[]) =>
  copies.filter((copy) => copy.text).map((copy) => `${HEADING}\n${copy.text}`);

/** The notes as the user sees and edits them: what was typed, then the conflict copies. */
export function shownNotes({ notes, history }: CommonFields & { history: History }): string {
  return [notes, ...blocksOf(history.copies)].filter(Boolean).join(GAP);
}

/** The shown notes with one more conflict copy, for words that an edit is about to overwrite unseen. */
export const notesWithCopy = (record: CommonFields & { history: History }, text: string) =>
  [shownNotes(record), `${HEADING}\n${text}`].filter(Boolean).join(GAP);

/** The inverse of `shownNotes`, also for notes that were shown before some of the copies were made. */
export function typedNotes(shown: string, copies: ConflictCopy[]): string {
  return blocksOf(copies).reduceRight((text, block) => {
    if (text === block) return '';
    return text.endsWith(GAP + block) ? text.slice(0, -(GAP + block).length) : text;
  }, shown);
}
