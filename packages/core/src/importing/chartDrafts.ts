import { outlineChart, readHeader, splitSongs, suggestKey } from '../charts';
import { NO_TRANSPOSITION, shapesKey } from '../chords';
import { LIMITS } from '../records';
import { shorten } from '../text';
import { stemOf } from './fileKinds';
import { readExportedBody, withExtras } from './ownFormat';
import { quoted, readSong } from './readSong';
import { asChordPro, hasUnreadableLetters, SAVE_CHART_AS_UTF8 } from './text';
import type { Draft, ImportField, Reading } from './types';

/** A key is the one that is heard, but some charts with a capo name the key of their shapes. */
function withCapoWarning(reading: Reading): Reading {
  if (!('song' in reading) || reading.song.key === null) return reading;
  const { title, key, lyrics } = reading.song;
  const { capo } = outlineChart(lyrics);
  const heard = suggestKey(lyrics);
  if (!capo || shapesKey({ ...NO_TRANSPOSITION, key: heard, capo }) !== key) return reading;
  const warning = `${quoted(title)} gives its key as ${key}, but with capo ${capo} its chords suggest ${heard}. Check its key after importing.`;
  return { ...reading, warnings: [...reading.warnings, warning] };
}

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
  if (exported) return withExtras(reading, exported.extras);
  return header.capo ? withCapoWarning(reading) : reading;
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
