import { expect, test } from '../support';

const field = (phone, name) => phone.page.getByRole('textbox', { name, exact: true });

async function startNewSong(phone, texts) {
  await phone.start();
  await phone.tap('Add song');
  for (const [name, text] of Object.entries(texts)) await field(phone, name).fill(text);
}

test('each bad field gets its own message', async ({ phone }) => {
  await startNewSong(phone, { Key: 'Q', Tempo: '900', Duration: '3:99' });
  await phone.tap('Save');
  await expect(phone.page.getByRole('alert')).toHaveText([
    /Title is required/,
    /Key must be/,
    /20 to 300/,
    /3:30/,
  ]);
});

test('the toolbar inserts tags at the cursor', async ({ phone }) => {
  await startNewSong(phone, { Lyrics: 'Hello world' });
  for (let step = 0; step < 'world'.length; step++) await phone.page.keyboard.press('ArrowLeft');
  await phone.tap('Insert chord');
  await phone.page.keyboard.type('Am');
  await phone.page.keyboard.press('Home');
  await phone.tap('Insert comment tag');
  await phone.page.keyboard.type('Slow');
  await expect(field(phone, 'Lyrics')).toHaveValue('{comment: Slow}\nHello [Am]world');
});

test('pasted chords above words convert on request', async ({ phone }) => {
  await startNewSong(phone, { Lyrics: 'Am     C\nSilver morning' });
  await phone.tap('Convert');
  await expect(field(phone, 'Lyrics')).toHaveValue('[Am]Silver [C]morning');
});

test('unsaved text is thrown away only after a question', async ({ phone }) => {
  await startNewSong(phone, { Lyrics: 'half a verse' });
  await phone.tap('Back', 'Keep editing');
  await expect(field(phone, 'Lyrics')).toHaveValue('half a verse');
  await phone.tap('Back', 'Discard', 'Add song');
  await expect(field(phone, 'Lyrics')).toHaveValue('');
});

test('unsaved text comes back after the app is killed', async ({ phone }) => {
  await startNewSong(phone, { Lyrics: 'half a verse' });
  await phone.page.waitForFunction(() => JSON.stringify(localStorage).includes('half a verse'));
  await phone.launch();
  await phone.tap('Add song');
  await expect(field(phone, 'Lyrics')).toHaveValue('half a verse');
});

test('a failed save says so and keeps what was typed', async ({ phone }) => {
  await startNewSong(phone, { Title: 'Low Tide', Lyrics: 'every word' });
  await phone.set({ storage: 'full' });
  await phone.tap('Save');
  await expect(phone.page.getByRole('alert')).toContainText('Couldn’t save on this device');
  await expect(field(phone, 'Lyrics')).toHaveValue('every word');
  await phone.set({ storage: 'working' });
  await phone.tap('Save');
  await expect(phone.page.getByTestId('chart')).toHaveText('every word');
});

test('Show chords hides the chords, also after a restart', async ({ phone }) => {
  await phone.start({ songs: [{ title: 'Low Tide', lyrics: '[G]Hello [C]world' }] });
  await phone.page.getByRole('tab', { name: 'Settings' }).click();
  await phone.page.getByRole('switch', { name: 'Show chords' }).click();
  await phone.restart();
  await phone.tap(/Low Tide/);
  await expect(phone.page.getByTestId('chart')).toHaveText('Hello world');
});
