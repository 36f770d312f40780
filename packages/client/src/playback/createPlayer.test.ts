import { expect, test } from 'vitest';
import { breathe } from '../pacing';
import { createPlayer } from './createPlayer';

const track = (uri) => ({ uri, title: uri, artist: null });

function fakeAudio() {
  const listeners = new Set();
  const output = { uri: null, playing: false, loop: false, positionSec: 0 };
  const change = async (changes) => void Object.assign(output, changes);
  return {
    output,
    report: (playback) => listeners.forEach((listener) => listener(playback)),
    load: ({ uri }) => (uri === 'bad' ? Promise.reject(new Error('Unreadable')) : change({ uri })),
    play: () => change({ playing: true }),
    pause: () => change({ playing: false }),
    seek: (positionSec) => change({ positionSec }),
    setLoop: (loop) => change({ loop }),
    unload: () => change({ uri: null, playing: false }),
    watch: (listener) => listeners.add(listener) && (() => listeners.delete(listener)),
  };
}

async function opened(audio, uri) {
  const player = createPlayer(audio);
  const close = player.open(track(uri));
  await breathe();
  return { ...player, close, state: player.store.getState };
}

test('closing stops the sound', async () => {
  const audio = fakeAudio();
  const player = await opened(audio, 'one');
  player.setPlaying(true);
  expect(audio.output).toMatchObject({ uri: 'one', playing: true });
  player.close();
  expect(audio.output).toMatchObject({ uri: null, playing: false });
});

test('the next track starts paused and without the last one’s loop', async () => {
  const audio = fakeAudio();
  const first = await opened(audio, 'one');
  first.setLooping(true);
  first.setPlaying(true);
  await opened(audio, 'two');
  expect(audio.output).toMatchObject({ uri: 'two', playing: false, loop: false });
});

test('a player that has lost the output can neither control, stop nor follow it', async () => {
  const audio = fakeAudio();
  const first = await opened(audio, 'one');
  const second = await opened(audio, 'two');
  second.setPlaying(true);
  first.setPlaying(false);
  first.close();
  audio.report({ durationSec: 200 });
  expect(audio.output).toMatchObject({ uri: 'two', playing: true });
  expect([first.state().durationSec, second.state().durationSec]).toEqual([0, 200]);
});

test('a seek stays within the track', async () => {
  const audio = fakeAudio();
  const player = await opened(audio, 'one');
  audio.report({ durationSec: 20 });
  player.seek(25);
  expect(audio.output.positionSec).toBe(20);
  player.seek(-5);
  expect(audio.output.positionSec).toBe(0);
});

test('a track that cannot be loaded shows as failed', async () => {
  expect((await opened(fakeAudio(), 'bad')).state()).toMatchObject({ failed: true, loaded: false });
});

test('a late failure is not blamed on the next track', async () => {
  const player = createPlayer(fakeAudio());
  player.open(track('bad'));
  player.open(track('two'));
  await breathe();
  expect(player.store.getState()).toMatchObject({ failed: false, loaded: true });
});
