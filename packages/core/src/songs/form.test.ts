import { expect, it } from 'vitest';
import { readSongForm, songToForm } from '.';
import { createRecord } from '../records';

const read = (texts, opened = null) => readSongForm(opened, { ...songToForm(opened), ...texts });

it('reads fields as people type them', () => {
  expect(read({ title: ' River Road ', key: 'f# minor', tempoBpm: '96', durationSec: '3:30' })).toEqual({
    value: { title: 'River Road', key: 'F#m', tempoBpm: 96, durationSec: 210 },
  });
});

it('gives a message for each bad field', () => {
  const texts = {
    title: ' ',
    key: 'Q',
    tempoBpm: 'fast',
    durationSec: '61:00',
    lyrics: 'é'.repeat(60_000),
    notes: '\0',
  };
  expect(read(texts).errors).toEqual({
    title: 'Title is required.',
    key: 'Key must be a note such as G, Bb or F#m.',
    tempoBpm: 'Tempo must be from 20 to 300 BPM.',
    durationSec: 'Use minutes and seconds, such as 3:30, up to 60:00.',
    lyrics: 'Lyrics can be up to 100 KB.',
    notes: 'Notes contains a NUL character, which cannot be stored.',
  });
});

it('gives only what the user changed, and an emptied field as null', () => {
  const song = createRecord(
    'songs',
    'id',
    { title: 'Padded ', tempoBpm: 90, durationSec: 0 },
    { writer: 'a', now: 1 },
  );
  expect(songToForm(song).durationSec).toBe('0:00');
  expect(read({ tempoBpm: '' }, song)).toEqual({ value: { tempoBpm: null } });
});
