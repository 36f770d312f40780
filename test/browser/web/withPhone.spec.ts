import { SetlistPages } from '../phone/SetlistPages';
import { expect, SMALL_GIG, test } from './support';

test('the website and the phone keep each other up to date', async ({
  desk,
  page,
  context,
  website,
  newPhone,
}) => {
  test.slow();
  const account = await desk.start({ songs: SMALL_GIG.songs.slice(0, 2) });
  const phone = await newPhone({ server: website });
  const setlists = new SetlistPages(phone);
  const phoneSongs = phone.page.getByTestId('song-row');
  await phone.launch();
  await phone.signIn(account);

  /** A phone looks for changes once a minute, and whenever it finds a signal again. */
  async function reconnectPhone() {
    await desk.untilBackedUp();
    await phone.set({ airplaneMode: true });
    await phone.set({ airplaneMode: false });
  }

  await test.step('what is created here appears there', async () => {
    await desk.click('Add song');
    await desk.fill({ Title: 'River Road', Lyrics: 'first words' });
    await desk.click('Save');
    await expect(desk.heading).toHaveText('River Road');
    await desk.goTo('Songs');
    await desk.field('Select all').check();
    await desk.click('Add to setlist');
    await desk.fill({ Name: 'Friday Gig' });
    await desk.click('Create');
    await expect(desk.order).toHaveText(['Anchor', 'Ballast', 'River Road']);

    await reconnectPhone();
    await expect(phoneSongs).toContainText(['Anchor', 'Ballast', 'River Road']);
    await setlists.open('Friday Gig');
    await setlists.expectOrder('Anchor', 'Ballast', 'River Road');
  });

  await test.step('a new order made there appears here, without a reload', async () => {
    await setlists.drag('River Road', 'Anchor');
    await expect(desk.order).toHaveText(['River Road', 'Anchor', 'Ballast']);
  });

  await test.step('a song deleted here leaves the phone’s library and setlists', async () => {
    await desk.goTo('Songs');
    await desk.click('Anchor', 'More', 'Delete');
    await desk.answer('Delete');
    await expect(desk.songTitles).toHaveText(['Ballast', 'River Road']);

    await reconnectPhone();
    await setlists.expectOrder('River Road', 'Ballast');
    await phone.tap('Back');
    await phone.page.getByRole('tab', { name: 'Library' }).click();
    await expect(phoneSongs).toHaveText([/Ballast/, /River Road/]);
  });

  await test.step('lyrics edited on both while offline leave a Conflict copy', async () => {
    await context.setOffline(true);
    await phone.set({ airplaneMode: true });
    await desk.click('River Road', 'Edit');
    await desk.fill({ Lyrics: 'typed at the desk' });
    await desk.click('Save');
    await expect(page.getByTestId('chart')).toHaveText('typed at the desk');
    await phone.tap(/River Road/, 'Edit');
    await phone.page.getByRole('textbox', { name: 'Lyrics' }).fill('typed in the van');
    await phone.tap('Save');
    await expect(phone.page.getByTestId('chart')).toHaveText('typed in the van');

    await context.setOffline(false);
    await reconnectPhone();
    for (const screen of [page, phone.page]) {
      await expect(screen.getByText(/Conflict copy.*typed at the desk/s)).toBeVisible();
      await expect(screen.getByTestId('chart')).toHaveText('typed in the van');
    }
  });
});
