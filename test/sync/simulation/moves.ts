import { addRecord, changeRecords, saveFromEditor } from '@downstage/client/library';
import { shownNotes } from '@downstage/core/records';
import { DAY, MINUTE } from '../../../apps/server/src/limits';
import { storedLibrary } from '../support/devices';

export const REFUSED_TEMPO = 999;
export const LOGIN = { email: 'band@example.com', password: 'three chords' };

const kindOf = (record) => ('items' in record ? 'setlists' : 'songs');

function anOrder({ dice, newWord }) {
  const item = { id: dice.uuid(), type: 'song', songId: dice.uuid(), songTitle: 'Lantern' };
  return [{ ...item, transpose: null, pickedKey: null, capo: null, note: newWord() }];
}

/** Something that a musician might change, always to a value that the record does not have. */
function someChanges(world, record) {
  const { dice, newWord } = world;
  const shared = [
    () => ({ notes: `${shownNotes(record)}\n${newWord()}` }),
    () => ({ notes: newWord() }),
    () => ({ deleted: !record.deleted }),
  ];
  const rewrite = () => ({ lyrics: newWord() });
  const reorder = () => ({ items: anOrder(world) });
  const byKind = {
    songs: [
      rewrite,
      rewrite,
      () => ({ title: newWord(), ...rewrite() }),
      () => ({ zoomScale: record.zoomScale === 2 ? 1.5 : 2 }),
      () => ({ tempoBpm: record.tempoBpm === 100 ? REFUSED_TEMPO : 100 }),
    ],
    setlists: [reorder, reorder, () => ({ name: newWord() })],
  };
  return dice.oneOf([...shared, ...byKind[kindOf(record)]])();
}

async function someRecord({ dice }, { client }) {
  const { songs, setlists } = await storedLibrary(client);
  return dice.oneOf([...songs, ...setlists]);
}

function noteSave({ ledger }, device, { id, knew = device.knowledge.of(id), ...save }) {
  device.knowledge.learn(id, ledger.noteSave({ id, knew, clock: device.now(), ...save }));
}

export async function change(world, device, before, changes) {
  await changeRecords(device.client.library, kindOf(before), [before.id], changes);
  noteSave(world, device, { id: before.id, before, changes });
}

async function cutOff({ lateRequests }, { line }) {
  while (line.request()) {
    lateRequests.push(line.request());
    await line.fail();
  }
}

/** The engine asks for the next page before it has stored this one, and the ledger must know if it did. */
async function deliver({ line, client }, response) {
  await line.answer(response);
  await client.library.settled();
}

/** What can happen next, each to one device. */
export const MOVES = {
  async create(world, device) {
    const fields = world.dice.oneOf([
      { title: 'River Road', lyrics: world.newWord() },
      { name: 'Friday Gig', items: anOrder(world) },
    ]);
    const { id } = await addRecord(device.client.library, kindOf(fields), fields);
    noteSave(world, device, { id, changes: fields });
  },

  async edit(world, device) {
    const record = await someRecord(world, device);
    if (record) await change(world, device, record, someChanges(world, record));
  },

  async openOrSaveEditor(world, device) {
    const { editor } = device;
    if (!editor) {
      const before = await someRecord(world, device);
      device.editor = before && { id: before.id, before, knew: device.knowledge.of(before.id) };
      return;
    }
    const changes = someChanges(world, editor.before);
    await saveFromEditor(device.client.library, kindOf(editor.before), editor.before, changes);
    noteSave(world, device, { ...editor, changes });
    device.editor = null;
  },

  /** One step of a sync that goes well, so that other moves can come between its requests. */
  async syncStep({ server }, { line, client, knowledge }) {
    if (!line.request()) return line.startRound(client.sync);
    const { response, news } = await server.handle(line.request());
    for (const [id, edits] of news) knowledge.learn(id, edits);
    await deliver({ line, client }, response);
  },

  async syncToTheEnd(world, device) {
    do await MOVES.syncStep(world, device);
    while (device.line.request());
  },

  goOffline: cutOff,

  async loseAnswer({ server, lateRequests }, { line }) {
    if (!line.request()) return;
    lateRequests.push(line.request());
    await server.handle(line.request());
    await line.fail();
  },

  /** The request stays in the list, so it may come any number of times. */
  async deliverLate({ server, dice, lateRequests }) {
    const request = dice.oneOf(lateRequests.filter(({ method }) => method === 'POST'));
    if (request) await server.handle(request);
  },

  async restart(world, device) {
    await cutOff(world, device);
    device.client = await device.launch();
  },

  async dieBeforeSavingAnswer(world, device) {
    if (!device.line.request()) return;
    device.sql.failWhen = (sql) => /^commit/i.test(sql);
    await deliver(device, (await world.server.handle(device.line.request())).response);
    device.sql.failWhen = null;
    await MOVES.restart(world, device);
  },

  async signOutAndIn(_world, { client: { account } }) {
    await account.signOut({ wipe: false });
    await account.signIn({ mode: 'signIn', ...LOGIN });
  },

  setClock({ dice }, device) {
    device.clockErrorMs = dice.oneOf([0, 1, -1]) * dice.oneOf([3, MINUTE, 400 * DAY]);
  },

  setServerClock(world) {
    world.serverClockErrorMs = world.dice.oneOf([0, MINUTE, -MINUTE]);
  },
};
