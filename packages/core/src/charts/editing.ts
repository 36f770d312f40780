import { convertChordsAbove } from './chordsAbove';

export interface EditorTag {
  label: string;
  /** For a screen reader or a tooltip. */
  description: string;
  opening: string;
  closing: string;
}

const directiveTag = (name: string): EditorTag => ({
  label: `{${name}:}`,
  description: `Insert ${name} tag`,
  opening: `{${name}: `,
  closing: '}',
});

export const EDITOR_TAGS: EditorTag[] = [
  { label: '[chord]', description: 'Insert chord', opening: '[', closing: ']' },
  {
    label: '{start/end_of_chorus}',
    description: 'Insert chorus tags',
    opening: '{start_of_chorus}\n',
    closing: '\n{end_of_chorus}',
  },
  ...['comment', 'title', 'artist', 'key'].map(directiveTag),
];

export interface TextSelection {
  start: number;
  end: number;
}

/** Puts a tag at the cursor or around the selection, and the cursor inside it. A directive gets its own line. */
export function insertTag(
  text: string,
  selection: TextSelection,
  tag: EditorTag,
): { text: string; selection: TextSelection } {
  // Android reports a selection made backwards with its ends swapped.
  const before = text.slice(0, Math.min(selection.start, selection.end));
  const selected = text.slice(before.length, Math.max(selection.start, selection.end)).trimEnd();
  const after = text.slice(before.length + selected.length);
  // Only the chorus tags can hold several lines.
  const inside = tag.opening.endsWith('\n') || !selected.includes('\n') ? selected : '';
  const rest = selected.slice(inside.length) + after;

  const isDirective = tag.opening.startsWith('{');
  const breakBefore = isDirective && before !== '' && !before.endsWith('\n') ? '\n' : '';
  const breakAfter = isDirective && /^[^\r\n]/.test(rest) ? '\n' : '';
  const head = before + breakBefore + tag.opening + inside;
  return {
    text: head + tag.closing + breakAfter + rest,
    selection: { start: head.length, end: head.length },
  };
}

/**
 * Given an editor's text before and after a change: if the change pasted chords above words,
 * the whole text with those lines converted to ChordPro. Otherwise null.
 */
export function convertPaste(before: string, after: string): string | null {
  const shortest = Math.min(before.length, after.length);
  let start = 0;
  while (start < shortest && before[start] === after[start]) start++;
  let kept = 0;
  while (kept < shortest - start && before[before.length - 1 - kept] === after[after.length - 1 - kept])
    kept++;
  const end = after.length - kept;
  if (!/[\r\n]/.test(after.slice(start, end).trim())) return null;

  const from = after.slice(0, start).lastIndexOf('\n') + 1;
  const lineEnd = after.indexOf('\n', end - 1);
  const to = lineEnd === -1 ? after.length : lineEnd;
  const converted = convertChordsAbove(after.slice(from, to));
  return converted === null ? null : after.slice(0, from) + converted + after.slice(to);
}
