import { isRemark, splitLines } from './source';

const NEW_SONG = /\{\s*(?:new_song|ns)(?:[:\s][^{}]*)?\}/i;

export interface SongText {
  /** The line of the file that the song starts on, counted from 1. */
  line: number;
  text: string;
}

/** Cuts a file at each `{new_song}`. A part with nothing but blank lines and remarks is no song. */
export function splitSongs(file: string): SongText[] {
  const parts = [{ line: 1, lines: [] as string[] }];
  splitLines(file).forEach((line, index) => {
    (isRemark(line) ? [line] : line.split(NEW_SONG)).forEach((piece, position) => {
      if (position > 0) parts.push({ line: index + 1, lines: [] });
      parts.at(-1)?.lines.push(piece);
    });
  });

  const isFilled = (line: string) => line.trim() !== '';
  return parts
    .filter(({ lines }) => lines.some((line) => isFilled(line) && !isRemark(line)))
    .map(({ line, lines }) => {
      const first = lines.findIndex(isFilled);
      return { line: line + first, text: lines.slice(first).join('\n').trimEnd() };
    });
}
