import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';
import { nativeError } from './nativeError';
import { eventEmitter } from './smallModules';

export const TRACK_SEC = 200;

export const nativePlayer = {
  isSetUp: false,
  options: null,
  track: null,
  state: 'none',
  playWhenReady: false,
  position: 0,
  repeatMode: 0,
};

export function enterState(state: string) {
  nativePlayer.state = state;
  DeviceEventEmitter.emit('playback-state', { state });
}

export function playTo(position: number) {
  nativePlayer.position = position;
  DeviceEventEmitter.emit('playback-progress-updated', { position, duration: TRACK_SEC });
  if (position < TRACK_SEC) return;
  enterState('ended');
  DeviceEventEmitter.emit('playback-queue-ended', { track: 0, position });
}

function setPlayWhenReady(playWhenReady: boolean) {
  nativePlayer.playWhenReady = playWhenReady;
  DeviceEventEmitter.emit('playback-play-when-ready-changed', { playWhenReady });
  if (nativePlayer.track && nativePlayer.state !== 'ended') enterState(playWhenReady ? 'playing' : 'paused');
}

const needingSetUp =
  (method) =>
  async (...values) => {
    if (!nativePlayer.isSetUp) throw nativeError('player_not_initialized');
    return method(...values);
  };

export const trackPlayer = {
  ...eventEmitter,
  CAPABILITY_PLAY: 'play',
  CAPABILITY_PAUSE: 'pause',
  CAPABILITY_SEEK_TO: 'seek',
  REPEAT_OFF: 0,
  REPEAT_TRACK: 1,
  setupPlayer: jest.fn(async () => {
    if (nativePlayer.isSetUp) throw nativeError('player_already_initialized');
    nativePlayer.isSetUp = true;
    if (Platform.OS === 'android') AppRegistry.startHeadlessTask(1, 'TrackPlayer', {});
  }),
  updateOptions: needingSetUp((options) => void (nativePlayer.options = options)),
  setRepeatMode: needingSetUp((mode) => void (nativePlayer.repeatMode = mode)),
  load: needingSetUp((track) => {
    Object.assign(nativePlayer, { track, position: 0 });
    enterState(nativePlayer.playWhenReady ? 'playing' : 'ready');
  }),
  play: needingSetUp(() => setPlayWhenReady(true)),
  pause: needingSetUp(() => setPlayWhenReady(false)),
  seekTo: needingSetUp((position) => {
    nativePlayer.position = position;
    if (nativePlayer.state === 'ended') enterState(nativePlayer.playWhenReady ? 'playing' : 'paused');
  }),
  reset: needingSetUp(async () => {
    nativePlayer.playWhenReady = false;
    enterState('stopped');
    // Android waits for playback to stop before it empties the queue.
    await new Promise((resolve) => setTimeout(resolve));
    Object.assign(nativePlayer, { track: null, position: 0 });
  }),
  getPlaybackState: needingSetUp(() => ({ state: nativePlayer.state })),
  getPlayWhenReady: needingSetUp(() => nativePlayer.playWhenReady),
  getProgress: needingSetUp(() => ({
    position: nativePlayer.position,
    duration: nativePlayer.track ? TRACK_SEC : 0,
  })),
};
