import { expect, SMALL_GIG, test } from './support';

test.beforeEach(async ({ desk }) => {
  await desk.start(SMALL_GIG);
  await desk.open(desk.pathOf('Friday Gig'));
});

test('a row is dragged with the mouse, and stays there after a reload', async ({ desk, page }) => {
  const moved = () => expect(desk.order).toHaveText(['Compass', 'Anchor', 'Ballast']);
  await desk.untilPushed(() => desk.drag(desk.control('Move Compass'), desk.control('Move Anchor'), moved));
  await page.reload();
  await moved();
});

test('a row is moved with the keyboard, and Escape puts it back', async ({ desk, page }) => {
  await desk.lift('Anchor');
  await page.keyboard.press('ArrowDown');
  await expect(desk.order).toHaveText(['Ballast', 'Anchor', 'Compass']);
  await page.keyboard.press('Escape');
  await expect(desk.order).toHaveText(['Anchor', 'Ballast', 'Compass']);

  await desk.lift('Anchor');
  await page.keyboard.press('ArrowDown');
  await expect(page.getByText('Position 2.')).toBeAttached();
  await page.keyboard.press('ArrowDown');
  await expect(page.getByText('Position 3.')).toBeAttached();
  await desk.untilPushed(() => page.keyboard.press('Space'));
  await expect(desk.control('Move Anchor')).toBeFocused();
  await page.reload();
  await expect(desk.order).toHaveText(['Ballast', 'Compass', 'Anchor']);
});

test('songs come from the library by dragging, clicking or typing, and a removal can be undone', async ({
  desk,
  page,
}) => {
  await desk.drag(desk.control(/Davit .*Add$/), desk.control('Move Ballast'), () =>
    expect(page.locator('.drop-here')).toContainText('Ballast'),
  );
  await expect(desk.order).toHaveText(['Anchor', 'Davit', 'Ballast', 'Compass']);
  await desk.control(/Ensign .*Add$/).dblclick();
  await desk.fill({ 'Search your songs': 'anch' });
  await page.keyboard.press('Enter');
  const whole = ['Anchor', 'Davit', 'Ballast', 'Compass', 'Ensign', 'Anchor'];
  await expect(desk.order).toHaveText(whole);

  await desk.click('Remove Davit');
  await expect(desk.order).toHaveCount(5);
  await desk.notices.getByRole('button', { name: 'Undo' }).last().click();
  await expect(desk.order).toHaveText(whole);
});

test('a library song that is let go outside the order is not added', async ({ desk, page }) => {
  await desk.drag(desk.control(/Davit .*Add$/), desk.heading, () =>
    expect(page.locator('.drop-here')).toHaveCount(0),
  );
  await desk.click(/Ensign .*Add$/);
  await expect(desk.order).toHaveText(['Anchor', 'Ballast', 'Compass', 'Ensign']);
});

test('on a narrow screen the library opens in a dialog', async ({ desk, page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await desk.click('Add songs', /Davit .*Add$/, 'Close');
  await expect(desk.order).toHaveText(['Anchor', 'Ballast', 'Compass', 'Davit']);
});

test('a break splits the totals into sets, and cannot come first', async ({ desk, page }) => {
  await desk.click('Insert break after Anchor');
  await desk.fill({ Label: 'Raffle' });
  await desk.click('Insert');
  await expect(page.getByTestId('set-heading')).toHaveText([
    /Set 1.*1 song · 0:03:00/,
    /Set 2.*2 songs · 0:04:30/,
  ]);

  await desk.lift('Raffle');
  await page.keyboard.press('ArrowUp');
  await expect(desk.order.first()).toHaveText('Raffle');
  await page.keyboard.press('Space');
  await expect(desk.notices).toContainText(/break/i);
  await expect(desk.order).toHaveText(['Anchor', 'Raffle', 'Ballast', 'Compass']);

  await desk.order.last().click();
  await desk.click('Move to Set 1');
  await expect(desk.order).toHaveText(['Anchor', 'Compass', 'Raffle', 'Ballast']);
});

test('an item has a key and a note of its own', async ({ desk, page }) => {
  await desk.order.first().click();
  await desk.click('Transpose up', 'Transpose up');
  await expect(desk.chords).toHaveText(['A', 'D']);
  await desk.fill({ Note: 'Drums start' });
  await page.keyboard.press('Escape');
  await expect(page.getByText('Drums start')).toBeVisible();
  await expect(page.getByTestId('row-key')).toHaveText(['A', 'G', 'G']);

  await desk.order.first().click();
  await desk.click('Open song');
  await expect(desk.chords).toHaveText(['G', 'C']);
  await page.goBack();
  await desk.order.first().click();
  await desk.click('Follow the song', 'Done');
  await expect(page.getByTestId('row-key')).toHaveText(['G', 'G', 'G']);
});
