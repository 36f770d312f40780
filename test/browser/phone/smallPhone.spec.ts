import { expect, test } from '../support';
import { boxOf } from '../support/Finger';
import { gigOf, numberedSong, OnStage } from './OnStage';

const viewport = { width: 320, height: 568 };
const GIG = gigOf([numberedSong('One', 20, { key: 'D' })]);
const topOf = async (phone, name) => (await boxOf(phone.button(name))).y;

test('Welcome shows the way in without an account', async ({ newPhone }) => {
  const phone = await newPhone({ viewport });
  await phone.launch();
  await expect(phone.button('Continue without an account')).toBeInViewport({ ratio: 1 });
});

test('the stage gives most of the screen to the words, and − and + stay where they are', async ({
  newPhone,
}) => {
  const phone = await newPhone({ viewport });
  const stage = await OnStage.start(phone, GIG);
  expect((await boxOf(stage.shown)).height).toBeGreaterThan(viewport.height * 0.55);

  const top = await topOf(phone, 'Transpose up');
  await phone.tap('Transpose up', 'Transpose up', 'Transpose up');
  await expect(phone.button('Spell as F')).toBeVisible();
  expect(await topOf(phone, 'Transpose up')).toBe(top);
});
