import type { CommonFields, ConflictCopy, History } from './types';

const HEADING = 'Conflict copy';
const GAP = '\n\n';

const copiesAsText = (copies: ConflictCopy[]) =>
  copies
    .filter((copy) => copy.text)
    .map((copy) => `${HEADING}\n${copy.text}`)
    .join(GAP);

/** The notes as the user sees and edits them: what was typed, then the conflict copies. */
export function shownNotes({ notes, history }: CommonFields & { history: History }): string {
  return [notes, copiesAsText(history.copies)].filter(Boolean).join(GAP);
}

/** The inverse of `shownNotes`. */
export function typedNotes(shown: string, copies: ConflictCopy[]): string {
  const tail = copiesAsText(copies);
  if (shown === tail) return '';
  return tail && shown.endsWith(GAP + tail) ? shown.slice(0, -(GAP + tail).length) : shown;
}
