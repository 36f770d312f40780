import { readHeader, splitSongs } from '../charts';
import { LIMITS } from '../records';
import { shorten } from '../text';
import { stemOf } from './fileKinds';
import { readExportedBody, withExtras } from './ownFormat';
import { readSong } from './readSong';
import { asChordPro, hasUnreadableLetters, SAVE_CHART_AS_UTF8 } from './text';
import type { Draft, ImportField, Reading } from './types';

function readOneChart(text: string, fallbackTitle: string): Reading {
  if (hasUnreadableLetters(text)) return { error: SAVE_CHART_AS_UTF8 };
  const exported = readExportedBody(text);
  const header = readHeader(exported ? text : text.slice(0, LIMITS.lyricsBytes));
  const unlessExported = (field: ImportField, value = '') =>
    exported && field in exported.extras ? '' : value;
  const reading = readSong({
    title: unlessExported('title', header.title) || fallbackTitle,
    artist: unlessExported('artist', header.artist),
    key: unlessExported('key', header.key),
    tempoBpm: unlessExported('tempoBpm', header.tempo),
    durationSec: unlessExported('durationSec', header.duration),
    lyrics: exported?.lyrics ?? asChordPro(text),
    notes: '',
  });
  return exported ? withExtras(reading, exported.extras) : reading;
}

/** A chart without a title is named after its file. */
export function* chartDrafts(fileName: string, fileText: string): Generator<Draft> {
  let position = 0;
  for (const { line, text } of splitSongs(fileText)) {
    const number = ++position > 1 ? ` (${position})` : '';
    yield {
      line,
      ...readOneChart(text, shorten(stemOf(fileName), LIMITS.titleLength - number.length) + number),
    };
  }
}
