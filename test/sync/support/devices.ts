import { useFileStatus } from '@downstage/client/attachments';
import { changeRecords } from '@downstage/client/library';
import { saveSong } from '@downstage/client/songs';
import { useSyncStatus } from '@downstage/client/sync';
import { shownNotes } from '@downstage/core/records';
import { newEmail, PASSWORD } from '../../server/support/api';
import { createTestDevice } from '../../support/testClient';
import { readHook } from '../../support/mountHook';

let lastTick = 0;
/** The true time, which never reads the same twice, so that "later" in a story is always later. */
const tick = () => (lastTick = Math.max(Date.now(), lastTick + 1));

const byId = (one, other) => (one.id < other.id ? -1 : 1);

/** Everything in a client's database. */
export async function storedLibrary({ library }) {
  const { songs, setlists, attachments } = await library.settled();
  return {
    songs: (await library.readSongs([...songs.keys()])).sort(byId),
    setlists: [...setlists.values()].sort(byId),
    attachments: [...attachments.values()].sort(byId),
  };
}

/** A real client on SQLite, whose clock and connection to `server.url` the test controls. */
export async function newDevice(server, options) {
  const interceptors = new Map();

  async function connection(path, request) {
    if (device.offline) throw new TypeError('Network request failed');
    const route = `${request.method} ${/^\/\w+/.exec(path)}`;
    const intercept = interceptors.get(route) ?? ((send) => send());
    interceptors.delete(route);
    device.requests.push(route);
    return intercept(() => fetch(server.url + path, request));
  }

  const hardware = await createTestDevice({
    fetch: connection,
    now: () => tick() + device.clockErrorMs,
    ...options,
  });
  const device = {
    offline: false,
    clockErrorMs: 0,
    requests: [],
    sql: hardware.sql,
    files: hardware.services.files.contents,
    restart: async () => Object.assign(device, await hardware.launch()),

    /** Hands the next request to a route, such as "POST /sync", to `handle(send)`. */
    onNext: (route, handle) => interceptors.set(route, handle),

    signIn: (email, choices) =>
      device.account.signIn({ mode: 'signIn', email, password: PASSWORD, ...choices }),
    isSignedIn: () => device.account.store.getState().session !== null,
    problem: () => device.sync.store.getState().problem,

    addSong: (fields, files) => saveSong(device, null, { title: 'River Road', ...fields }, files),
    editSong: (id, changes) => changeRecords(device.library, 'songs', [id], changes),
    storedSong: async (id) => (await device.library.readSongs([id]))[0],
    /** As the musician sees it, with any conflict copies in the notes. */
    song: (id) => device.storedSong(id).then((song) => song && { ...song, notes: shownNotes(song) }),
    titles: () => device.library.store.getState().catalogue.map(({ title }) => title),

    /** Resolves to the editor's Save. */
    async openEditor(id) {
      const opened = await device.storedSong(id);
      return (changes, files) => saveSong(device, opened, changes, files);
    },
  };
  return device.restart();
}

/** Each device in turn syncs, moves its files, and syncs what that changed. */
export async function syncInTurn(...devices) {
  for (const { sync, attachments } of devices) {
    await sync.syncNow();
    await attachments.transferAll();
    await sync.syncNow();
    await attachments.transferAll();
  }
}

/** A phone and the website, signed in to one new account. */
export async function twoDevices(server) {
  const email = newEmail();
  const [phone, website] = [await newDevice(server), await newDevice(server, { downloadsAhead: false })];
  await phone.signIn(email, { mode: 'signUp' });
  await website.signIn(email);
  return { email, phone, website };
}

/** What a screen shows about a song's MP3, and the bytes that the device has of it. */
export async function trackOn(device, songId) {
  const { audioId } = await device.song(songId);
  const bytes = device.files.get(`${audioId}.mp3`);
  return { ...readHook(device, () => useFileStatus(audioId)), bytes: bytes && Buffer.from(bytes) };
}

export const syncCardOn = (device) => readHook(device, useSyncStatus);

export async function loseAnswer(send) {
  await (await send()).text();
  throw new TypeError('Network request failed');
}

export const answerWith = (status, body) => () => new Response(body, { status });
