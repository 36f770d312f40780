import TrackPlayer, { Event } from 'react-native-track-player';
import { audioPlayer, reportPlayback } from './audioPlayer';

/** A finished track ignores Play until it is wound back. */
async function rewind() {
  await audioPlayer.pause();
  await audioPlayer.seek(0);
}

async function answerPlayerEvents() {
  TrackPlayer.addEventListener(Event.RemotePlay, audioPlayer.play);
  TrackPlayer.addEventListener(Event.RemotePause, audioPlayer.pause);
  TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) => audioPlayer.seek(position));
  TrackPlayer.addEventListener(Event.PlaybackQueueEnded, rewind);
  TrackPlayer.addEventListener(Event.PlaybackState, reportPlayback);
  TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, reportPlayback);
  TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, reportPlayback);
}

/** Serves the lock screen, headset buttons and the player's own events, also in the background. */
export const registerPlaybackService = () => TrackPlayer.registerPlaybackService(() => answerPlayerEvents);
