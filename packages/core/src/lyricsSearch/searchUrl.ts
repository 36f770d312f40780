const SEARCH_PAGE = 'https://duckduckgo.com/?q=';

/** The search engine would obey `!w`, `-word` and quotes. Half an emoji cannot be put in an address. */
const NOT_WORDS = /[!"\uD800-\uDFFF]|(^|\s)-+/gu;

/** The address of a web search for a song's lyrics, or null when there is nothing to search for. */
export function lyricsSearchUrl(title: string, artist: string): string | null {
  const words = `${title} ${artist}`.replace(NOT_WORDS, ' ').replace(/\s+/g, ' ').trim();
  return words ? SEARCH_PAGE + encodeURIComponent(`${words} lyrics`) : null;
}
