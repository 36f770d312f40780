import { expect, test } from 'vitest';
import { offeredLength, whereaboutsLabel } from '.';

test.each([
  [null, 209.6, 210],
  [0, 210, 210],
  [null, 3600.4, 3600],
  [180, 210, null],
  [null, 0, null],
  [null, 3601, null],
  [null, NaN, null],
])('a song of %s seconds with a track of %s is offered %s', (songSec, trackSec, offered) => {
  expect(offeredLength(songSec, trackSec)).toBe(offered);
});

const here = { onDevice: true, uploadState: 'pending', progress: null, problem: null };
const elsewhere = { ...here, onDevice: false, uploadState: 'done' };

test.each([
  ['On this device', here, false],
  ['Waiting to upload', here, true],
  ['Uploading 99%', { ...here, uploadState: 'uploading', progress: 0.999 }, true],
  ['Upload failed. No room.', { ...here, uploadState: 'failed', problem: 'No room.' }, true],
  ['Backed up', { ...here, uploadState: 'done' }, true],
  ['Waiting for the device that added it', { ...elsewhere, uploadState: 'pending' }, true],
  ['Backed up, not downloaded yet', elsewhere, true],
  ['Downloading 0%', { ...elsewhere, progress: 0 }, true],
  ['Download failed. No room.', { ...elsewhere, problem: 'No room.' }, true],
  ['Sign in to download it', elsewhere, false],
])('a file can read "%s"', (label, whereabouts, signedIn) => {
  expect(whereaboutsLabel(whereabouts, signedIn)).toBe(label);
});
