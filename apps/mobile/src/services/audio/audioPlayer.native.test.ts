import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { nativeError } from '../../../../../test/native/modules/nativeError';
import {
  enterState,
  nativePlayer,
  playTo,
  TRACK_SEC,
  trackPlayer,
} from '../../../../../test/native/modules/trackPlayer';
import { audioPlayer } from './audioPlayer';
import { registerPlaybackService } from './playbackService';
import { setUpPlayer } from './setUpPlayer';

const track = (title: string) => ({ uri: 'file:///a.mp3', title, artist: null });

const listener = jest.fn();
const expectReport = (playback: object) =>
  waitFor(() => expect(listener.mock.lastCall[0]).toMatchObject(playback));

registerPlaybackService();
audioPlayer.watch(listener);

describe('before anything has been loaded', () => {
  test('pausing and unloading do not start the player', async () => {
    await audioPlayer.pause();
    await audioPlayer.unload();
    expect(trackPlayer.setupPlayer).not.toHaveBeenCalled();
  });

  test('a set-up that was refused in the background is tried again', async () => {
    trackPlayer.setupPlayer.mockRejectedValueOnce(nativeError('android_cannot_setup_player_in_background'));
    await expect(audioPlayer.load(track('One'))).rejects.toThrow('background');
    await audioPlayer.load(track('One'));
    expect(nativePlayer.track).toEqual({ url: 'file:///a.mp3', title: 'One' });
  });
});

describe('with a track', () => {
  beforeEach(() => audioPlayer.load(track('One')));

  test('knows its length before it plays', () =>
    expectReport({ playing: false, positionSec: 0, durationSec: TRACK_SEC, failed: false }));

  test('tells a watcher who comes late', async () => {
    await audioPlayer.seek(5);
    const playback = await new Promise(audioPlayer.watch);
    expect(playback).toMatchObject({ positionSec: 5, durationSec: TRACK_SEC });
  });

  test('plays, pauses and seeks while paused', async () => {
    await audioPlayer.play();
    playTo(12);
    await expectReport({ playing: true, positionSec: 12 });
    await audioPlayer.pause();
    await expectReport({ playing: false });
    await audioPlayer.seek(90);
    await expectReport({ playing: false, positionSec: 90 });
  });

  test('still counts as playing while it buffers', async () => {
    await audioPlayer.play();
    enterState('buffering');
    await audioPlayer.seek(30);
    await expectReport({ playing: true, positionSec: 30 });
  });

  test('obeys the lock screen', async () => {
    DeviceEventEmitter.emit('remote-play');
    await expectReport({ playing: true });
    DeviceEventEmitter.emit('remote-seek', { position: 45 });
    DeviceEventEmitter.emit('remote-pause');
    await expectReport({ playing: false, positionSec: 45 });
  });

  test('winds back at the end, ready to play again', async () => {
    await audioPlayer.play();
    playTo(12);
    await expectReport({ positionSec: 12 });
    playTo(TRACK_SEC);
    await expectReport({ playing: false, positionSec: 0 });
    await audioPlayer.play();
    await expectReport({ playing: true });
  });

  test('loops the track when asked', async () => {
    await audioPlayer.setLoop(true);
    expect(nativePlayer.repeatMode).toBe(trackPlayer.REPEAT_TRACK);
    await audioPlayer.setLoop(false);
    expect(nativePlayer.repeatMode).toBe(trackPlayer.REPEAT_OFF);
  });

  test('reports a file that cannot be played', () => {
    enterState('error');
    return expectReport({ playing: false, failed: true });
  });

  test('the next track does not start by itself', async () => {
    await audioPlayer.play();
    await audioPlayer.load(track('Two'));
    expect(nativePlayer.state).toBe('ready');
  });

  test('a track loaded straight after an unload stays loaded', async () => {
    await Promise.all([audioPlayer.unload(), audioPlayer.load(track('Two'))]);
    expect(nativePlayer.track.title).toBe('Two');
  });

  test('setting up accepts a player that outlived a reload', async () => {
    nativePlayer.options = null;
    await setUpPlayer();
    expect(nativePlayer.options.android.appKilledPlaybackBehavior).toBe(
      'stop-playback-and-remove-notification',
    );
  });
});
