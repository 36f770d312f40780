import { outlineChart } from '../charts';
import { foldText } from '../text';
import type { ListedSong } from './listing';

/**
 * Ids of the songs whose title and artist hold every word of a folded query: titles that start with
 * it first, then titles with a word that does, then other titles, then the rest.
 */
export function matchNames(songs: readonly ListedSong[], query: string): string[] {
  // The longest word rules out the most songs.
  const [longest = '', ...others] = query.split(' ').sort((one, other) => other.length - one.length);
  const atWordStart = ` ${query}`;
  const ranks: [string[], string[], string[], string[]] = [[], [], [], []];
  for (const { id, foldedTitle: title, foldedArtist: artist } of songs) {
    if (!title.includes(longest) && !artist.includes(longest)) continue;
    if (title.includes(query))
      ranks[title.startsWith(query) ? 0 : title.includes(atWordStart) ? 1 : 2].push(id);
    else if (others.every((word) => title.includes(word) || artist.includes(word))) ranks[3].push(id);
  }
  return ranks.reduce((ids, rank) => ids.concat(rank));
}

/** How far into a line a match may start and still show in a narrow row. */
const VISIBLE_LEAD = 24;

/** The line of the lyrics in which a folded query starts, or null. */
export function matchingLine(lyrics: string, query: string): string | null {
  const lines = outlineChart(lyrics)
    .lines.map((text) => ({ text: text.trim(), folded: foldText(text) }))
    .filter(({ folded }) => folded !== '');
  let offset = lines
    .map(({ folded }) => folded)
    .join(' ')
    .indexOf(query);
  if (offset === -1) return null;
  for (const { text, folded } of lines) {
    if (offset < folded.length) {
      const cut = offset > VISIBLE_LEAD ? text.lastIndexOf(' ', offset - VISIBLE_LEAD / 2) + 1 : 0;
      return cut > 0 ? `…${text.slice(cut)}` : text;
    }
    offset -= folded.length + 1;
  }
  return null;
}
