import { expect } from 'vitest';
import { createTestDevice } from '../../support/testClient';
import { storedLibrary } from '../support/devices';
import { createDice } from './dice';
import { createLedger, Knowledge } from './ledger';
import { change, LOGIN, MOVES, REFUSED_TEMPO } from './moves';
import { createLine, createServer } from './network';

const MOVES_PER_HISTORY = 200;

/** Some histories are mostly offline and full of conflicts. Others sync so often that any copy is suspect. */
const someWeights = (dice) => ({
  create: 1,
  edit: 20,
  openOrSaveEditor: dice.oneOf([0, 8]),
  syncStep: 30,
  syncToTheEnd: dice.oneOf([2, 15, 80]),
  goOffline: 4,
  loseAnswer: 6,
  deliverLate: 6,
  restart: 2,
  dieBeforeSavingAnswer: 2,
  signOutAndIn: dice.oneOf([0, 0, 1]),
  setClock: dice.oneOf([0, 4]),
  setServerClock: 1,
});

async function addDevice(world, mode) {
  const knowledge = new Knowledge();
  const line = createLine(world.server, knowledge);
  const device = { knowledge, line, clockErrorMs: 0, now: () => world.time + device.clockErrorMs };
  Object.assign(
    device,
    await createTestDevice({ fetch: line.fetch, now: device.now, newId: world.dice.uuid }),
  );
  device.client = await device.launch();
  await device.client.account.signIn({ mode, ...LOGIN });
  await MOVES.create(world, device);
  return device;
}

/** The network heals, refused records are put right, and each device syncs twice. */
async function calmDown(world, devices) {
  for (const device of devices) {
    await MOVES.goOffline(world, device);
    const { songs } = await storedLibrary(device.client);
    for (const song of songs)
      if (song.tempoBpm === REFUSED_TEMPO) await change(world, device, song, { tempoBpm: 120 });
  }
  for (const device of [...devices, ...devices]) await MOVES.syncToTheEnd(world, device);
}

/** Plays one random history on three real clients, judges it, and gives the library that they agree on. */
export async function playHistory(seed) {
  const dice = createDice(seed);
  let words = 0;
  const world = {
    dice,
    time: Date.UTC(2025, 0, 1),
    serverClockErrorMs: 0,
    server: createServer(() => world.time + world.serverClockErrorMs),
    ledger: createLedger(),
    lateRequests: [],
    newWord: () => `word${words++}`,
  };
  const devices = [];
  for (const mode of ['signUp', 'signIn', 'signIn']) devices.push(await addDevice(world, mode));

  const weights = someWeights(dice);
  for (let move = 0; move < MOVES_PER_HISTORY; move++) {
    world.time += dice.oneOf([0, 0, 1, 5000]);
    await MOVES[dice.weighted(weights)](world, dice.oneOf(devices));
  }
  await calmDown(world, devices);

  const [library, ...others] = await Promise.all(devices.map(({ launch }) => launch().then(storedLibrary)));
  for (const { sql } of devices) sql.database.close();
  await world.server.close();

  const records = [...library.songs, ...library.setlists];
  for (const other of others) expect(other, 'the devices differ').toEqual(library);
  expect(
    records.filter(({ syncState }) => syncState !== 'synced'),
    'records that never synced',
  ).toEqual([]);
  world.ledger.judge(records);
  return records;
}
