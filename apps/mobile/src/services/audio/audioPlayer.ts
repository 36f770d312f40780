import type { AudioPlayer, Playback } from '@downstage/client/playback';
import { createQueue } from '@downstage/client/pacing';
import TrackPlayer, { RepeatMode, State } from 'react-native-track-player';
import { setUpPlayer } from './setUpPlayer';

/** A seek passes through these, and the button should not flicker to Play meanwhile. */
const ACTIVE_STATES = [State.Loading, State.Buffering, State.Ready, State.Playing];

const listeners = new Set<(playback: Playback) => void>();
let isSetUp = false;

/** Android's reset empties the queue 300 ms late, and would take a track loaded meanwhile with it. */
const inTurn = createQueue();

/** Setting up starts a service on Android, so it waits until there is something to play. */
const afterSetUp = (command: () => Promise<unknown>) =>
  inTurn(async () => {
    if (!isSetUp) await setUpPlayer();
    isSetUp = true;
    await command();
  });

const ifSetUp = (command: () => Promise<void>) =>
  inTurn(async () => {
    if (isSetUp) await command();
  });

/** No one event tells the whole state, and none tells a paused track's length or position. */
export const reportPlayback = () =>
  ifSetUp(async () => {
    const [{ state }, wantsToPlay, { position, duration }] = await Promise.all([
      TrackPlayer.getPlaybackState(),
      TrackPlayer.getPlayWhenReady(),
      TrackPlayer.getProgress(),
    ]);
    const playback = {
      playing: wantsToPlay && ACTIVE_STATES.includes(state),
      positionSec: position,
      durationSec: duration,
      failed: state === State.Error,
    };
    for (const listener of listeners) listener(playback);
  });

export const audioPlayer: AudioPlayer = {
  load: ({ uri, title, artist }) =>
    afterSetUp(async () => {
      // A new track would otherwise start by itself if the last one was playing.
      await TrackPlayer.pause();
      await TrackPlayer.load({ url: uri, title, artist: artist ?? undefined });
    }),
  play: () => ifSetUp(() => TrackPlayer.play()),
  pause: () => ifSetUp(() => TrackPlayer.pause()),
  seek: (positionSec) => ifSetUp(() => TrackPlayer.seekTo(positionSec)).then(reportPlayback),
  setLoop: (loop) => afterSetUp(() => TrackPlayer.setRepeatMode(loop ? RepeatMode.Track : RepeatMode.Off)),
  unload: () => ifSetUp(() => TrackPlayer.reset()),
  watch(listener) {
    listeners.add(listener);
    // The track may have become ready, or failed, already.
    void reportPlayback();
    return () => listeners.delete(listener);
  },
};
