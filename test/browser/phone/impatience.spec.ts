import { expect, newAccount, test } from '../support';
import { gigOf, numberedSong } from './OnStage';
import { SetlistPages } from './SetlistPages';

const GIG = gigOf([numberedSong('One', 4), numberedSong('Two', 4)], { gigDate: '2020-05-01' });

/** Both taps reach the button, as they do on a phone that is slow to change screen. */
const tapTwice = (phone, name) =>
  phone.button(name).evaluate((button) => {
    button.click();
    button.click();
  });

test('a double tap on Save makes one song', async ({ phone }) => {
  await phone.start();
  await phone.tap('Add song');
  await phone.page.getByRole('textbox', { name: 'Title' }).fill('Once');
  await tapTwice(phone, 'Save');
  await expect(phone.button('Perform')).toBeVisible();
  await phone.restart();
  await expect(phone.page.getByTestId('song-row')).toHaveCount(1);
});

test('a double tap on Copy makes one copy', async ({ phone }) => {
  const app = await SetlistPages.start(phone, GIG);
  await tapTwice(phone, 'Copy Gig');
  await app.expectOrder('One', 'Two');
  await phone.restart();
  await app.showList();
  await expect(app.shown('setlist-row')).toHaveCount(2);
});

test('a double tap on Back leaves one screen', async ({ phone }) => {
  await phone.start(GIG);
  await phone.tap(/One/, 'Edit');
  await expect(phone.button('Save')).toBeVisible();
  await tapTwice(phone, 'Back');
  await expect(phone.button('Perform')).toBeVisible();
});

test('a sheet’s backdrop has a name, and closes it', async ({ phone }) => {
  await phone.start(GIG);
  await phone.tap(/One/, 'More');
  await phone.button('Dismiss').tap({ position: { x: 100, y: 100 } });
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
});

test('an Undo does not follow the player on stage, where it would lie on a zoom corner', async ({
  phone,
}) => {
  await SetlistPages.start(phone, GIG, 'Gig');
  await phone.tap('Remove Two');
  await expect(phone.button('Undo')).toBeVisible();
  await phone.tap('Perform', 'Hide controls');
  expect(await phone.button('Undo').count()).toBe(0);
});

test.describe('a song that changes elsewhere', () => {
  async function openSyncedSong(newPhone, api) {
    const account = await newAccount(api);
    const sync = (body?) =>
      fetch(`${api.url}/sync`, {
        method: body ? 'POST' : 'GET',
        headers: { Authorization: `Bearer ${account.token}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      }).then((answer) => answer.json());
    const phone = await newPhone({ server: api });
    await phone.seed({ songs: [{ title: 'One', lyrics: 'Old words' }] });
    await phone.signIn(account);
    await expect.poll(async () => (await sync()).songs).toHaveLength(1);
    const [{ id }] = (await sync()).songs;
    await phone.tap(/One/);

    async function changeElsewhere(changes) {
      await phone.set({ airplaneMode: true });
      await sync({ songs: [{ id, title: 'One', updatedAt: new Date().toISOString(), ...changes }] });
      await phone.set({ airplaneMode: false });
    }
    return { phone, changeElsewhere };
  }

  test('shows its new words, and can be restored once deleted', async ({ newPhone, api }) => {
    const { phone, changeElsewhere } = await openSyncedSong(newPhone, api);
    await changeElsewhere({ lyrics: 'New words' });
    await expect(phone.page.getByTestId('chart-line')).toHaveText('New words');
    await changeElsewhere({ deleted: true });
    await phone.tap('Restore');
    await expect(phone.button('Perform')).toBeVisible();
  });

  test('loses nothing that is being typed when it is deleted', async ({ newPhone, api }) => {
    const { phone, changeElsewhere } = await openSyncedSong(newPhone, api);
    await phone.tap('Edit');
    await phone.page.getByRole('textbox', { name: 'Lyrics' }).fill('My words');
    await changeElsewhere({ deleted: true });
    await expect(phone.page.getByText('This song has been deleted.')).toBeAttached();
    await phone.tap('Save');
    await expect(phone.button('Perform')).toBeVisible();
    await expect(phone.page.getByTestId('chart-line')).toHaveText('My words');
  });
});
