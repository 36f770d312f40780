import { expect, newAccount, SAMPLE_MP3, SAMPLE_PDF, test } from '../support';
import { gigOf, lineOf, numberedSong, OnStage } from './OnStage';

const SONGS = [
  numberedSong('One', 20, { key: 'G', tempoBpm: 96, durationSec: 180, notes: 'Watch the ending' }),
  numberedSong('Two', 20, { key: 'D' }),
  numberedSong('Three', 4),
  { title: 'Old Favourite', lyrics: 'Everybody knows the [C]chorus' },
];
const GIG = gigOf(SONGS, { items: ['One', 'Two', { break: null }, 'Three'] });

test('an item shows its own key, capo and note, and transposing it leaves the song alone', async ({
  phone,
}) => {
  const items = [
    { song: 'One', transpose: 3, pickedKey: 'Bb', capo: 1, note: 'Drums start' },
    { break: null },
    'One',
  ];
  const stage = await OnStage.start(phone, gigOf(SONGS, { items }));
  const chord = stage.shown.getByTestId('chord').first();
  await expect(stage.header).toContainText('Bb · 96 BPM · Set 1 · 1 of 1');
  await expect(stage.shown).toHaveText(/Drums start.*Capo 1, A shapes/);
  await expect(chord).toHaveText('A');

  await phone.tap('Transpose up');
  await expect(phone.button('Pick a key: G → B (+4), This setlist only')).toBeVisible();
  await phone.tap('Exit', 'Perform');
  await expect(stage.header).toContainText('B · 96 BPM');
  await phone.pedal('ArrowRight');
  await phone.tap('Next');
  await expect(chord).toHaveText('G');
});

test('the notes are one tap away with the bar hidden, and the pedal puts them away', async ({ phone }) => {
  const stage = await OnStage.start(phone, GIG);
  await phone.page.touchscreen.tap(200, 350);
  await expect(phone.button('Transpose up')).toBeHidden();
  await phone.tap('Notes');
  await expect(phone.page.getByRole('dialog')).toContainText('Watch the ending');
  await phone.pedal('ArrowRight');
  await stage.sheetClosed();
  await stage.expectAt('One');
});

test('the running order jumps to a song, and a request returns to the same place', async ({ phone }) => {
  const stage = await OnStage.start(phone, GIG);
  await phone.tap('Running order');
  await phone.page.getByTestId('jump-row').filter({ hasText: 'Two' }).tap();
  await stage.sheetClosed();
  await phone.pedal('ArrowDown');
  const place = await stage.restingOffset();
  expect(place).toBeGreaterThan(0);

  await phone.tap('Running order');
  await phone.page.getByRole('dialog').getByRole('searchbox').fill('knows the chorus');
  await phone.page.getByRole('dialog').getByText('Old Favourite').tap();
  await stage.sheetClosed();
  await stage.expectAt('Old Favourite');
  await expect(stage.header).toContainText('Request');
  await expect(stage.shown.getByTestId('up-next')).toHaveText(/D.*Then back to.*Two/);
  await expect(phone.button(/The song itself$/)).toBeVisible();

  await phone.pedal('ArrowRight');
  await stage.expectAt('Two');
  await expect(stage.header).toContainText('Set 1 · 2 of 2');
  expect(await stage.restingOffset()).toBe(place);
});

test('an app killed mid-gig offers to resume at that song, and one left properly does not', async ({
  phone,
}) => {
  const stage = await OnStage.start(phone, GIG);
  await phone.pedal('ArrowRight');
  await stage.expectAt('Two');
  await phone.launch();
  await expect(phone.page.getByRole('alertdialog')).toContainText('“Two” (Set 1 · 2 of 2)');
  await phone.tap('Resume');
  await stage.expectAt('Two');

  await phone.tap('Exit');
  await expect(stage.header).toBeHidden();
  await phone.restart();
  await OnStage.enter(phone);
  await stage.expectAt('One');
});

test('the clock tells how the set is going, and measured times are offered afterwards', async ({ phone }) => {
  const { page } = phone;
  const setTime = (time) => page.clock.setFixedTime(`2027-01-08T${time}Z`);
  await phone.start(GIG);
  await setTime('20:00:00');
  await OnStage.enter(phone);
  await setTime('20:04:10');
  await expect(page.getByTestId('set-clock')).toHaveText('4:101:10 behind');

  for (const time of ['20:04:10', '20:07:35', '20:20:00']) {
    await setTime(time);
    await phone.pedal('ArrowRight');
  }
  await page.clock.setSystemTime('2027-01-08T20:30:00Z');
  await phone.tap('Exit');
  await expect(page.getByRole('checkbox')).toHaveText(['Two3:25', /Three10:/]);
  await page.getByRole('checkbox', { name: /Three/ }).tap();
  await phone.tap('Save 1 length');
  await expect(page.getByText('3 songs · 0:06:25').filter({ visible: true })).toBeVisible();
});

test('a song with lyrics and a PDF shows either, and its MP3 plays on behind the hidden bar', async ({
  phone,
}) => {
  const stage = await OnStage.start(phone, gigOf([{ ...SONGS[0], pdf: SAMPLE_PDF, mp3: SAMPLE_MP3 }]));
  await phone.page.getByRole('switch', { name: 'Loop' }).tap();
  await phone.tap('Play MP3');
  await phone.page.getByRole('radio', { name: 'PDF' }).tap();
  await phone.tap('Hide controls');
  await expect(stage.header).toContainText('Page 1 of 3');
  await phone.swipe('left');
  await expect(stage.shown.getByRole('img', { name: 'PDF page 2' })).toBeInViewport();

  await phone.tap('Show controls');
  await phone.page.getByRole('radio', { name: 'Lyrics' }).tap();
  await expect(stage.line(lineOf('One', 1))).toBeInViewport();
  await expect(phone.button('Pause MP3')).toBeVisible();
});

test('a zoom that cannot be saved says so, and still holds for the gig', async ({ phone }) => {
  const stage = await OnStage.start(phone, GIG);
  const before = await stage.greatestOffset();
  await phone.set({ storage: 'full' });
  await phone.tap('Zoom in');
  await expect(phone.page.getByRole('alert')).toContainText(/save/i);
  expect(await stage.greatestOffset()).toBeGreaterThan(before);
});

test('a sync changes neither the song on screen nor the running order, and a sign-out waits', async ({
  newPhone,
  api,
}) => {
  const account = await newAccount(api);
  const call = (path, body?) =>
    fetch(api.url + path, {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${account.token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
  const onServer = async () => (await call('/sync')).json();
  const phone = await newPhone({ server: api });
  async function reconnect(status) {
    await phone.set({ airplaneMode: true });
    const answered = phone.page.waitForResponse(
      (answer) => answer.url().includes('/sync') && answer.status() === status,
    );
    await phone.set({ airplaneMode: false });
    await answered;
  }

  await phone.seed(GIG);
  await phone.signIn(account);
  await expect.poll(async () => (await onServer()).setlists).toHaveLength(1);
  const stage = await OnStage.enter(phone);
  await phone.pedal('ArrowDown');
  await stage.restingOffset();
  const reading = await stage.linesInView('any');

  const { songs } = await onServer();
  const edit = (title, changes) => {
    const { id } = songs.find((song) => song.title === title);
    return { id, title, updatedAt: new Date().toISOString(), ...changes };
  };
  await call('/sync', {
    songs: [
      edit('One', { title: 'Renamed', lyrics: 'New words', zoomScale: 2 }),
      edit('Two', { deleted: true }),
    ],
  });
  // No screen redraws beneath the stage, so only the saved settings show that the sync has ended.
  const lastSyncAt = () => phone.page.evaluate(() => JSON.parse(localStorage.settings).lastSyncAt);
  const syncedBefore = await lastSyncAt();
  await reconnect(200);
  await expect.poll(lastSyncAt).not.toBe(syncedBefore);
  await stage.expectAt('One');
  expect(await stage.linesInView('any')).toEqual(reading);

  await call('/auth/password', { currentPassword: account.password, newPassword: 'five six seven eight' });
  await reconnect(401);
  await phone.pedal('ArrowRight');
  await stage.expectAt('Two');
  await phone.tap('Exit');
  await expect(phone.button('Sign in')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.page.getByTestId('row-title')).toHaveText(['Renamed', 'Break', 'Three']);
});
