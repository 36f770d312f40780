import { expect, test } from '../support';
import { gigOf, lineOf, numberedSong, OnStage } from './OnStage';

const FIVE_SONGS = gigOf(['One', 'Two', 'Three', 'Four', 'Five'].map((title) => numberedSong(title, 20)));

/** Sends Right at these times by the system's clock, however slowly the test itself runs. */
async function sendRight(phone, times, { held = false } = {}) {
  const devtools = await phone.page.context().newCDPSession(phone.page);
  const start = Date.now();
  const send = (type, ms, autoRepeat = false) =>
    devtools.send('Input.dispatchKeyEvent', {
      type,
      code: 'ArrowRight',
      autoRepeat,
      timestamp: (start + ms) / 1000,
    });
  for (const ms of times) {
    await send('rawKeyDown', ms, held && ms > 0);
    if (!held || ms === times.at(-1)) await send('keyUp', ms);
  }
}

test('a pedal on the right arrow moves to the next song, which is already drawn', async ({ phone }) => {
  const stage = await OnStage.start(phone, FIVE_SONGS);
  await expect(phone.page.getByTestId('ready-page').getByLabel(lineOf('Two', 1))).toBeAttached();
  await phone.pedal('ArrowRight');
  await stage.expectAt('Two');
  await expect(stage.line(lineOf('Two', 1))).toBeInViewport();
  await phone.pedal('ArrowLeft');
  await stage.expectAt('One');
});

test('two keys play three sets to the end and back, and every line has been on screen', async ({ phone }) => {
  test.setTimeout(400_000);
  const lengths = Array.from({ length: 30 }, (_, index) => (index === 12 ? 125 : 3 + ((index * 5) % 14)));
  const songs = lengths.map((lineCount, index) => numberedSong(`Song ${index + 1}`, lineCount));
  const items = songs.flatMap(({ title }, index) =>
    index === 10 || index === 20 ? [{ break: null }, title] : title,
  );
  const everyLine = songs.flatMap(({ lyrics }) => lyrics.replaceAll('[G]', '').split('\n'));
  const stage = await OnStage.start(phone, gigOf(songs, { items }));
  await phone.tap('Hide controls');

  async function playUntil(key, lastLine) {
    const seen = new Set();
    let breaks = 0;
    for (;;) {
      if ((await stage.scroller.count()) === 0) breaks += 1;
      else {
        await stage.restingOffset();
        await expect(stage.shown).toBeInViewport({ ratio: 0.99 });
        for (const line of await stage.linesInView('whole')) seen.add(line);
      }
      if (seen.has(lastLine)) return { missed: everyLine.filter((line) => !seen.has(line)), breaks };
      await phone.pedal(key);
    }
  }

  expect(await playUntil('PageDown', everyLine.at(-1))).toEqual({ missed: [], breaks: 2 });
  await expect(stage.header).toContainText('Set 3 · 10 of 10');
  expect(await playUntil('PageUp', everyLine[0])).toEqual({ missed: [], breaks: 2 });
  await expect(stage.header).toContainText('Set 1 · 1 of 10');
});

test('the ends of the setlist neither wrap round nor close the stage', async ({ phone }) => {
  const stage = await OnStage.start(phone, gigOf([numberedSong('One', 2), numberedSong('Two', 2)]));
  for (const key of ['ArrowLeft', 'ArrowUp'] as const) await phone.pedal(key);
  await phone.swipe('right');
  await stage.expectAt('One');
  for (const key of ['ArrowRight', 'ArrowRight', 'ArrowDown'] as const) await phone.pedal(key);
  await phone.swipe('left');
  await stage.expectAt('Two');
  await expect(stage.shown).toContainText('That was the last song.');
});

for (const [name, times, held, title] of [
  ['a held key acts once', [0, 500, 590, 680, 770, 860], true, 'Two'],
  ['a double fire acts once', [0, 35], false, 'Two'],
  ['deliberate quick presses all count', [0, 150, 300, 450], false, 'Five'],
] as const) {
  test(name, async ({ phone }) => {
    const stage = await OnStage.start(phone, FIVE_SONGS);
    await sendRight(phone, times, { held });
    await stage.expectAt(title);
    await expect(stage.line(lineOf(title, 1))).toBeInViewport();
  });
}

test('an unmapped key does nothing', async ({ phone }) => {
  const stage = await OnStage.start(phone, FIVE_SONGS);
  await phone.pedal('Enter');
  await phone.page.keyboard.press('KeyN');
  expect(await stage.restingOffset()).toBe(0);
  await stage.expectAt('One');
  await expect(phone.button('Start auto-scroll')).toBeVisible();
});

test('a slip onto the next song is undone without losing the place', async ({ phone }) => {
  const stage = await OnStage.start(phone, FIVE_SONGS);
  await phone.pedal('ArrowDown');
  const place = await stage.restingOffset();
  expect(place).toBeGreaterThan(300);
  await phone.pedal('ArrowRight');
  await phone.pedal('ArrowLeft');
  expect(await stage.restingOffset()).toBe(place);
});

test('Settings learns a pedal, by foot or by touch, and the stage obeys after a restart', async ({
  phone,
}) => {
  const { page } = phone;
  const openPedalSettings = async () => {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await phone.tap(/^Pedal/);
    await page.getByText('Press a pedal to try it').waitFor();
  };
  await phone.start(FIVE_SONGS);
  await openPedalSettings();
  await phone.pedal('Enter');
  await expect(page.getByRole('status')).toHaveText(/Enter arrived.*does nothing/);

  await phone.tap(/^Next song/);
  await page.getByText('Press the pedal now').waitFor();
  await phone.pedal('Enter');
  await expect(page.getByRole('dialog').getByRole('status')).toHaveText(/Enter arrived.*Next song/);
  await page.getByRole('checkbox', { name: 'Right arrow' }).tap();
  await phone.tap('Done');
  await expect(phone.button('Next song Enter')).toBeVisible();

  await phone.restart();
  const stage = await OnStage.enter(phone);
  await phone.pedal('ArrowRight');
  await stage.expectAt('One');
  await phone.pedal('Enter');
  await stage.expectAt('Two');

  await phone.tap('Exit', 'Back');
  await openPedalSettings();
  await phone.tap('Reset to defaults');
  await expect(phone.button('Next song Right arrow')).toBeVisible();
});
