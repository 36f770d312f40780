import { createStore } from 'zustand';
import type { Unsubscribe } from '../services';
import type { AudioPlayer, Playback, Track } from './types';

export interface PlayerState extends Playback {
  loaded: boolean;
  looping: boolean;
}

export type Player = ReturnType<typeof createPlayer>;

const EMPTY: PlayerState = {
  loaded: false,
  looping: false,
  playing: false,
  positionSec: 0,
  durationSec: 0,
  failed: false,
};

/** How to stop whoever has the device's one output. A screen may open before the last one has closed. */
const holders = new WeakMap<AudioPlayer, Unsubscribe>();

/** The state and the buttons of one player on screen. Nothing here rejects: a failure shows as `failed`. */
export function createPlayer(audio: AudioPlayer) {
  const store = createStore(() => EMPTY);
  let held: Unsubscribe | null = null;

  /** A command that fails after its track has gone says nothing about the next. */
  function attempt(command: Promise<void>) {
    const heldThen = held;
    command.catch(() => held === heldThen && store.setState({ failed: true, playing: false }));
  }

  function control(command: () => Promise<void>, expected: Partial<PlayerState>) {
    if (!store.getState().loaded) return;
    store.setState(expected);
    attempt(command());
  }

  /** Takes the output for a track, paused at its start, until the returned function is called. */
  function open(track: Track): Unsubscribe {
    let stopWatching: Unsubscribe | undefined;

    function release() {
      if (held !== release) return;
      held = null;
      stopWatching?.();
      store.setState(EMPTY);
      audio.unload().catch(() => undefined);
    }

    async function load() {
      await Promise.all([audio.setLoop(false), audio.load(track)]);
      if (held !== release) return;
      store.setState({ loaded: true });
      stopWatching = audio.watch((playback) => store.setState(playback));
    }

    holders.get(audio)?.();
    holders.set(audio, (held = release));
    attempt(load());
    return release;
  }

  return {
    store,
    open,
    setPlaying: (playing: boolean) => control(playing ? audio.play : audio.pause, { playing }),
    setLooping: (looping: boolean) => control(() => audio.setLoop(looping), { looping }),
    seek(seconds: number) {
      const positionSec = Math.max(0, Math.min(seconds, store.getState().durationSec));
      control(() => audio.seek(positionSec), { positionSec });
    },
  };
}
