import { expect, test } from '../support';

const chords = (phone) => phone.page.getByTestId('chord');
const keyButton = (phone) => phone.button(/^Pick a key/);
const choose = (phone, name) => phone.page.getByRole('radio', { name }).tap();

async function openSong(phone, fields) {
  await phone.start({ songs: [{ title: 'Slack Water', ...fields }] });
  await phone.tap(/Slack Water/);
}

test('two taps on + show A and D, and leave the stored lyrics unchanged', async ({ phone }) => {
  await openSong(phone, { lyrics: '[G]Hello [C]world' });
  await phone.tap('Transpose up', 'Transpose up');
  await expect(chords(phone)).toHaveText(['A', 'D']);

  await phone.restart();
  await phone.tap(/Slack Water/);
  await expect(chords(phone)).toHaveText(['A', 'D']);
  await phone.tap('Edit');
  await expect(phone.page.getByRole('textbox', { name: 'Lyrics' })).toHaveValue('[G]Hello [C]world');
});

test('the control names the key, counts quick taps, comes round past +11 and resets', async ({ phone }) => {
  await openSong(phone, { key: 'G', lyrics: '[G]Ebb and [C]flow' });
  await phone.button('Transpose up').click({ clickCount: 11 });
  await expect(keyButton(phone)).toHaveText('G → F# (+11)');
  await phone.tap('Transpose up');
  await expect(keyButton(phone)).toHaveText('Key of G');

  await phone.tap('Transpose down', 'Transpose down');
  await expect(keyButton(phone)).toHaveText('G → F (−2)');
  await phone.tap('Reset transposing');
  await expect(chords(phone)).toHaveText(['G', 'C']);
  await expect(phone.button('Reset transposing')).toBeDisabled();
});

test('"Spell as" respells the chords, and later steps take the usual key names', async ({ phone }) => {
  await openSong(phone, { lyrics: '{key: D}\n[D]Ebb [G]and [A]flow' });
  await phone.tap('Transpose up', 'Transpose up', 'Transpose up');
  await expect(chords(phone)).toHaveText(['F', 'A#', 'C']);
  await phone.tap('Spell as F');
  await expect(chords(phone)).toHaveText(['F', 'Bb', 'C']);
  await phone.tap('Transpose down', 'Transpose down');
  await expect(keyButton(phone)).toHaveText('D → Eb (+1)');
});

test('a song with no key is offered one from its chords, and then moves to a key by name', async ({
  phone,
}) => {
  await openSong(phone, { lyrics: '[G]Ebb [C]and [D/F#]flow [G]home' });
  await phone.tap(/^Pick a key/, 'Use G');
  await choose(phone, 'Bb, +3');
  await expect(chords(phone)).toHaveText(['Bb', 'Eb', 'F/A', 'Bb']);
  await expect(keyButton(phone)).toHaveText('G → Bb (+3)');
});

test('a suggested capo lowers the shapes and keeps the key', async ({ phone }) => {
  await openSong(phone, { key: 'Bb', lyrics: '[Bb]Ebb and [F/A]flow' });
  await phone.tap('No capo', 'Bb: capo 3, G shapes');
  await expect(chords(phone)).toHaveText(['G', 'D/F#']);
  await expect(keyButton(phone)).toHaveText('Key of Bb');
});

test("the text's capo is the starting one, and can be taken off", async ({ phone }) => {
  await openSong(phone, { lyrics: '{key: F}\n{capo: 3}\n[D]Ebb and [G]flow' });
  await expect(chords(phone)).toHaveText(['D', 'G']);
  await phone.tap('Capo 3, D shapes');
  await choose(phone, 'None');
  await expect(chords(phone)).toHaveText(['F', 'Bb']);
});
