import { expect, fileOf, SAMPLE_MP3, test } from '../support';
import { SetlistPages } from './SetlistPages';

const RIVER_ROAD = {
  title: 'River Road',
  lyrics: '[G]Down the river road',
  durationSec: 210,
  mp3: SAMPLE_MP3,
};

/** What the speaker is really doing, whatever the screen says. */
const sound = ({ page }) =>
  page.locator('audio').evaluate((audio) => ({ playing: !audio.paused, atSec: audio.currentTime }));

const position = ({ page }) => page.getByRole('slider', { name: 'Position in the track' });

async function slideTo({ page, finger }, fraction) {
  const { x, y, width, height } = await position({ page }).getByTestId('seek-track').boundingBox();
  const [thumb, middle] = [20, y + height / 2];
  await finger.drag(
    { x: x + thumb / 2, y: middle },
    { x: x + thumb / 2 + (width - thumb) * fraction, y: middle },
  );
}

async function openSong(phone, song) {
  await phone.start({ songs: [song] });
  await phone.tap(/River Road/);
  await expect(position(phone)).toHaveAttribute('aria-valuetext', '0:00 of 0:20');
}

test('an MP3 plays, pauses and seeks', async ({ phone }) => {
  await openSong(phone, RIVER_ROAD);
  await phone.tap('Play MP3');
  await expect(position(phone)).not.toHaveAttribute('aria-valuenow', '0');
  await phone.tap('Pause MP3');
  await expect.poll(() => sound(phone)).toMatchObject({ playing: false });

  await slideTo(phone, 0.775);
  await expect(position(phone)).toHaveAttribute('aria-valuetext', '0:15 of 0:20');
  expect(Math.floor((await sound(phone)).atSec)).toBe(15);
});

test('at its end a track stops and winds back, or with Loop on goes round again', async ({ phone }) => {
  await openSong(phone, RIVER_ROAD);
  await slideTo(phone, 0.93);
  await expect(position(phone)).toHaveAttribute('aria-valuenow', '18');
  await phone.tap('Play MP3');
  await expect.poll(() => sound(phone)).toEqual({ playing: false, atSec: 0 });

  await phone.page.getByRole('switch', { name: 'Loop' }).check();
  await slideTo(phone, 0.93);
  await expect(position(phone)).toHaveAttribute('aria-valuenow', '18');
  await phone.tap('Play MP3');
  await expect(position(phone)).toHaveAttribute('aria-valuenow', /^[1-9]$/);
  expect(await sound(phone)).toMatchObject({ playing: true });
});

test('an untimed song is offered the length of its MP3', async ({ phone }) => {
  await openSong(phone, { ...RIVER_ROAD, durationSec: null });
  await phone.tap('Use 0:20 as the song’s length');
  await expect(phone.button(/song’s length/)).toBeHidden();
  await phone.restart();
  await expect(phone.button(/River Road/)).toContainText('0:20');
});

test('the stage bar plays the MP3, and stops it when the song changes', async ({ phone }) => {
  const songs = [RIVER_ROAD, { ...RIVER_ROAD, title: 'Second' }, { title: 'Third', lyrics: 'No track' }];
  await SetlistPages.start(
    phone,
    { songs, setlists: [{ name: 'Friday Gig', items: songs.map(({ title }) => title) }] },
    'Friday Gig',
  );
  await phone.tap('Perform');

  for (const playersOnNextSong of [1, 0]) {
    await phone.tap('Play MP3');
    await expect.poll(async () => (await sound(phone)).atSec).toBeGreaterThan(0);
    await phone.pedal('ArrowRight');
    await expect.poll(() => sound(phone)).toEqual({ playing: false, atSec: 0 });
    await expect(phone.button('Play MP3')).toHaveCount(playersOnNextSong);
  }
});

test('the sound belongs to the screen in front', async ({ phone }) => {
  await openSong(phone, RIVER_ROAD);
  await phone.tap('Play MP3', 'Perform');
  await expect.poll(() => sound(phone)).toEqual({ playing: false, atSec: 0 });
  await phone.tap('Play MP3');
  await expect(position(phone)).not.toHaveAttribute('aria-valuenow', '0');
});

test('a damaged MP3 says so and leaves the chart readable', async ({ phone }) => {
  await phone.start({ songs: [{ ...RIVER_ROAD, mp3: fileOf('cut.mp3', 'ID3 and then nothing') }] });
  await phone.tap(/River Road/);
  await expect(phone.page.getByText('This MP3 cannot be played')).toBeVisible();
  await expect(phone.page.getByLabel('Down the river road')).toBeVisible();
});
