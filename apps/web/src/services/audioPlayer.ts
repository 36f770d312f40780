import type { AudioPlayer } from '@downstage/client/playback';

const CHANGES = ['play', 'pause', 'timeupdate', 'durationchange', 'emptied', 'error'] as const;

export function createAudioPlayer(audio = new Audio()): AudioPlayer {
  audio.addEventListener('ended', () => (audio.currentTime = 0));

  return {
    async load({ uri, title, artist }) {
      audio.src = uri;
      navigator.mediaSession.metadata = new MediaMetadata({ title, artist: artist ?? '' });
    },

    play: () =>
      audio.play().catch((error: DOMException) => {
        // A pause or another track that comes before the first sound is no failure.
        if (error.name !== 'AbortError') throw error;
      }),

    pause: async () => audio.pause(),

    async seek(positionSec) {
      audio.currentTime = positionSec;
    },

    async setLoop(loop) {
      audio.loop = loop;
    },

    async unload() {
      audio.removeAttribute('src');
      audio.load();
      navigator.mediaSession.metadata = null;
    },

    watch(listener) {
      const watching = new AbortController();
      const report = () =>
        listener({
          playing: !audio.paused && !audio.error,
          positionSec: audio.currentTime,
          durationSec: Number.isFinite(audio.duration) ? audio.duration : 0,
          failed: audio.error !== null,
        });
      for (const change of CHANGES) audio.addEventListener(change, report, { signal: watching.signal });
      return () => watching.abort();
    },
  };
}
