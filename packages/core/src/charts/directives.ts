import { splitEnclosed } from './source';
import { HEADER_FIELDS, type HeaderField } from './types';

export type Directive =
  | { kind: 'field'; field: HeaderField; value: string }
  | { kind: 'comment' | 'otherField'; text: string }
  | { kind: 'start'; section: string; label: string }
  | { kind: 'recall'; label: string }
  | { kind: 'end'; section: string }
  | { kind: 'newSong' | 'hidden' };

const SHORT_SECTIONS = { c: 'chorus', v: 'verse', b: 'bridge', t: 'tab', g: 'grid' };
const LONG_NAMES = new Map([
  ['t', 'title'],
  ['st', 'subtitle'],
  ['ns', 'new_song'],
  ...Object.entries(SHORT_SECTIONS).flatMap(([letter, section]): [string, string][] => [
    [`so${letter}`, `start_of_${section}`],
    [`eo${letter}`, `end_of_${section}`],
  ]),
]);

const COMMENT = /^(?:c|ci|cb|comment(?:_italic|_box|_bold)?|highlight|guitar_comment|gc)$/;
const HIDDEN = new RegExp(
  `^(?:${[
    'x_.*',
    'define|chord|diagrams|grid|g|no_grid|ng',
    '(?:text|chord|chorus|tab|grid|title|subtitle|comment|label|footer|toc)?_?(?:font|size|colou?r)',
    'columns?|col|column_break|colb|new_page|np|new_physical_page|npp|page_?(?:type|size|break)|titles',
    'ccli.*|book|keywords?|tag|topic|sort(?:title|artist)|composer|lyricist|arranger|copyright|footer|album|year',
  ].join('|')})$`,
);
const SECTION_EDGE = /^(start|end).of.(.+)/;
// People also type "start of chorus". A name may end in a selector, as "comment-guitar" does.
const NAME = /^((?:start|end)[ -]of[ -](?:chorus|verse|bridge|tab|grid)|\w+)(?:-[\w!]+)?(?:\s*:|\s|$)/i;
const LABEL_ATTRIBUTE = /\blabel=(?:"([^"]*)"|'([^']*)'|(\S+))/i;

const labelIn = (value: string) =>
  LABEL_ATTRIBUTE.exec(value)?.slice(1).join('') ?? (/^\w+=/.test(value) ? '' : value);

function nameAndValue(text: string): { name: string; value: string } {
  const match = NAME.exec(text);
  const name = match?.[1]?.toLowerCase() ?? '';
  return { name: LONG_NAMES.get(name) ?? name, value: text.slice(match?.[0].length).trim() };
}

export const headerField = (name: string) => HEADER_FIELDS.find((field) => field === name);

function fieldDirective({ name, value }: { name: string; value: string }): Directive | undefined {
  const field = headerField(name);
  return field && { kind: 'field', field, value };
}

function unknownDirective(text: string): Directive {
  const label = /^[\w -]{1,30}:/.exec(text)?.[0];
  if (!label) return { kind: 'comment', text };
  return { kind: 'otherField', text: `${label} ${text.slice(label.length).trim()}`.trim() };
}

/** Reads what stands between a pair of braces. */
export function readDirective(inside: string): Directive {
  const text = inside.trim();
  const { name, value } = nameAndValue(text);
  if (name === 'meta') return fieldDirective(nameAndValue(value)) ?? { kind: 'hidden' };
  if (name === 'chorus') return { kind: 'recall', label: labelIn(value) };
  if (name === 'new_song') return { kind: 'newSong' };
  if (COMMENT.test(name)) return { kind: 'comment', text: value };

  const edge = SECTION_EDGE.exec(name);
  if (edge) {
    const section = edge[2] ?? '';
    return edge[1] === 'start' ? { kind: 'start', section, label: labelIn(value) } : { kind: 'end', section };
  }
  return fieldDirective({ name, value }) ?? (HIDDEN.test(name) ? { kind: 'hidden' } : unknownDirective(text));
}

export const directivesIn = (line: string) =>
  splitEnclosed(line, '{', '}')
    .filter((_, index) => index % 2 === 1)
    .map(readDirective);

/** How a section's lines are kept, if not as lyrics. ABC and LilyPond have their own use for brackets. */
export function blockKind(section: string): 'tab' | 'grid' | null {
  if (section === 'grid') return 'grid';
  return section === 'tab' || section === 'abc' || section === 'ly' ? 'tab' : null;
}
