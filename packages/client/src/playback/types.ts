import type { Unsubscribe } from '../services';

export interface Track {
  uri: string;
  title: string;
  artist: string | null;
}

export interface Playback {
  playing: boolean;
  positionSec: number;
  /** 0 until it is known. */
  durationSec: number;
  failed: boolean;
}

/** Plays one local file at a time. A track that is just loaded, or has ended, is paused at its start. */
export interface AudioPlayer {
  load: (track: Track) => Promise<void>;
  play: () => Promise<void>;
  pause: () => Promise<void>;
  seek: (positionSec: number) => Promise<void>;
  setLoop: (loop: boolean) => Promise<void>;
  /** Stops and lets go of the track. */
  unload: () => Promise<void>;
  watch: (listener: (playback: Playback) => void) => Unsubscribe;
}
