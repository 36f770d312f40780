import { expect, test } from '../support';
import { gigOf, lineOf, numberedSong, OnStage } from './OnStage';

const WORDS_SIZE = 24;
const LINE_HEIGHT = 30;
const SONGS = [numberedSong('One', 40, { key: 'G' }), numberedSong('Two', 4)];

async function performAlone(phone) {
  await phone.page.getByTestId('song-row').first().tap();
  await phone.tap('Perform');
  const stage = new OnStage(phone);
  await stage.expectAt('One');
  return stage;
}

const expectZoom = (stage, zoom) =>
  expect(stage.line(lineOf('One', 1)).getByText('while')).toHaveCSS(
    'font-size',
    `${(WORDS_SIZE * zoom * 10).toFixed() / 10}px`,
  );

test('swiping after the second song shows the "Set 2" card, and what opens that set', async ({ phone }) => {
  const songs = [...SONGS, numberedSong('Three', 4, { key: 'Bb' })];
  const stage = await OnStage.start(
    phone,
    gigOf(songs, { items: ['One', 'Two', { break: 'Raffle' }, 'Three'] }),
  );
  await phone.swipe('left');
  await stage.expectAt('Two');
  await phone.swipe('left');
  await stage.expectAt('Break');
  await expect(stage.shown.getByRole('heading', { name: 'Set 2' })).toBeInViewport();
  await expect(stage.shown).toHaveText(/Raffle.*Bb.*Three/);
  await phone.swipe('right');
  await stage.expectAt('Two');
});

test('two taps on the upper right corner zoom to 1.2, which the song keeps', async ({ phone }) => {
  await phone.start({ songs: SONGS });
  const stage = await performAlone(phone);
  await phone.page.touchscreen.tap(375, 15);
  await phone.page.touchscreen.tap(360, 110);
  await expectZoom(stage, 1.2);

  await phone.tap('Exit', 'Perform');
  await expectZoom(stage, 1.2);
  await phone.restart();
  await expectZoom(await performAlone(phone), 1.2);
  await phone.page.touchscreen.tap(15, 15);
  await phone.page.touchscreen.tap(30, 110);
  await expectZoom(stage, 1);
});

test('a speed of 2.0 is still there when the song is reopened', async ({ phone }) => {
  const speed = phone.page.getByTestId('scroll-speed');
  await phone.start({ songs: SONGS });
  await performAlone(phone);
  await phone.tap(...Array(16).fill('Scroll faster'), 'Scroll slower');
  await expect(speed).toHaveText('2.0');
  await phone.tap('Exit');
  await phone.restart();
  await performAlone(phone);
  await expect(speed).toHaveText('2.0');
});

test('a song without a speed of its own follows the default in Settings', async ({ phone }) => {
  await phone.start({ songs: SONGS });
  await phone.page.getByRole('tab', { name: 'Settings' }).click();
  await phone.tap('Faster', 'Faster');
  await phone.page.getByRole('tab', { name: 'Library' }).click();
  await performAlone(phone);
  await expect(phone.page.getByTestId('scroll-speed')).toHaveText('0.7');
});

test('a crooked scroll never changes song, and a swipe from a corner never zooms', async ({ phone }) => {
  const stage = await OnStage.start(phone, gigOf(SONGS));
  await stage.dragUp(330);
  expect(await stage.restingOffset()).toBeGreaterThan(250);
  await stage.expectAt('One');

  await phone.finger.drag({ x: 370, y: 100 }, { x: 30, y: 100 });
  await stage.expectAt('Two');
  await phone.finger.drag({ x: 2, y: 100 }, { x: 370, y: 100 });
  await stage.expectAt('One');
  await expectZoom(stage, 1);
});

test('zooming, transposing and rotating keep the line being read at the top', async ({ phone }) => {
  const lyrics = SONGS[0].lyrics.replaceAll(' goes on', ' [Cmaj7]go[Gmaj7]es [Dsus4]on');
  const stage = await OnStage.start(phone, gigOf([{ ...SONGS[0], lyrics }]));
  for (let turns = 0; turns < 3; turns++) await phone.pedal('ArrowDown');
  const topLine = () => stage.restingOffset().then(async () => (await stage.linesInView('any'))[0]);
  const reading = await topLine();
  expect(reading).not.toBe(lineOf('One', 1));

  for (const change of [
    () => phone.tap(...Array(6).fill('Zoom in')),
    () => phone.tap('Transpose up'),
    () => phone.page.setViewportSize({ width: 844, height: 390 }),
    () => phone.tap('Hide controls'),
    () => phone.tap(...Array(9).fill('Zoom out')),
    () => phone.page.setViewportSize({ width: 390, height: 844 }),
  ]) {
    await change();
    expect(await topLine(), String(change)).toBe(reading);
  }
});

test('auto-scroll pauses on touch, carries on from a drag, and stops at the end', async ({ phone }) => {
  const stage = await OnStage.start(phone, gigOf([numberedSong('One', 24, { scrollSpeed: 5 }), SONGS[1]]));
  await phone.tap('Start auto-scroll');
  await expect.poll(stage.offset).toBeGreaterThan(20);
  await phone.page.touchscreen.tap(200, 350);
  await expect(phone.button('Start auto-scroll')).toBeVisible();
  const pausedAt = await stage.restingOffset();

  await stage.dragUp(300);
  const draggedTo = await stage.restingOffset();
  expect(draggedTo).toBeGreaterThan(pausedAt + 200);
  await phone.pedal('Space');
  expect(await stage.offset()).toBeGreaterThanOrEqual(draggedTo);

  await expect.poll(stage.offset, { timeout: 60_000 }).toBeGreaterThan((await stage.greatestOffset()) - 2);
  await expect(phone.button('Start auto-scroll')).toBeVisible();
  await stage.expectAt('One');
  await expect(stage.shown.getByTestId('up-next')).toBeInViewport();
});

for (const [scrollSpeed, zoomScale] of [
  [0.1, 0.5],
  [2, 1.5],
]) {
  test(`at speed ${scrollSpeed} and zoom ${zoomScale}, the words move by speed × line height × zoom`, async ({
    phone,
  }) => {
    const { clock } = phone.page;
    await clock.install();
    const stage = await OnStage.start(phone, gigOf([{ ...SONGS[0], scrollSpeed, zoomScale }]));
    await clock.pauseAt(Date.now() + 60_000);
    await phone.pedal('Space');
    await clock.runFor(10_000);
    const expected = 10 * scrollSpeed * LINE_HEIGHT * zoomScale;
    expect(Math.abs((await stage.offset()) - expected)).toBeLessThanOrEqual(1 + expected * 0.01);
  });
}

test('one tap sets the speed that ends the words with the music', async ({ phone }) => {
  const stage = await OnStage.start(phone, gigOf([{ ...SONGS[0], durationSec: 210 }]));
  await phone.tap('End at 3:30');
  const speed = async () => Number(await phone.page.getByTestId('scroll-speed').textContent());
  await expect.poll(speed).toBeCloseTo((await stage.greatestOffset()) / LINE_HEIGHT / 210, 1.9);
});

test('a 100 KB talk opens with only its first lines drawn, and draws more as they come near', async ({
  phone,
}) => {
  const stage = await OnStage.start(phone, gigOf([numberedSong('One', 2500)]));
  const lines = stage.shown.getByTestId('chart-line');
  const drawnAtFirst = await lines.count();
  expect(drawnAtFirst).toBeLessThan(100);
  await expect(async () => {
    await phone.pedal('PageDown');
    expect(await lines.count()).toBeGreaterThan(drawnAtFirst);
  }).toPass({ intervals: [0] });
});
