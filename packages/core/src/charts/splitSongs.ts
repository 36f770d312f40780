import { isRemark, splitLines } from './source';

// A remark is matched too, so that a {new_song} inside one is passed over.
const REMARK_OR_SONG_END = /^#(?!\d).*|(\{[ \t]*(?:new_song|ns)(?:[: \t][^{}\r\n]*)?\}|(?![^]))/gim;

export interface SongText {
  /** The line of the file that the song starts on, counted from 1. */
  line: number;
  text: string;
}

const isFilled = (line: string) => line.trim() !== '';

/** Cuts a file at each `{new_song}`, one song at a time. A part with only blank lines and remarks is no song. */
export function* splitSongs(file: string): Generator<SongText> {
  let taken = 0;
  let line = 1;
  for (const { 1: songEnd, index } of file.matchAll(REMARK_OR_SONG_END)) {
    if (songEnd === undefined) continue;
    const lines = splitLines(file.slice(taken, index));
    if (lines.some((text) => isFilled(text) && !isRemark(text))) {
      const first = lines.findIndex(isFilled);
      yield { line: line + first, text: lines.slice(first).join('\n').trimEnd() };
    }
    taken = index + songEnd.length;
    line += lines.length - 1;
  }
}
