import { planImport, readSource } from '@downstage/core/importing';

export function finish(work) {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

export function sourceOf(name, content) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return finish(readSource({ name, sizeBytes: bytes.length }, bytes));
}

const BLANK = { artist: null, key: null, tempoBpm: null, durationSec: null, audioId: null, pdfId: null };

export const planSources = (sources, library = []) =>
  finish(
    planImport(
      sources,
      library.map((song) => ({ ...BLANK, hasLyrics: true, id: song.title, ...song })),
    ),
  );

/** What Import would make of `{ name: content }` files, beside a library of the given songs. */
export const planFiles = (files, library) =>
  planSources(
    Object.entries(files).map(([name, content]) => sourceOf(name, content)),
    library,
  );

export const songsOf = (plan) => plan.songs.map(({ song }) => song);
export const titlesOf = (plan) => plan.songs.map(({ song }) => song.title);
export const linesOf = (remarks) => remarks.map(({ line }) => line);
