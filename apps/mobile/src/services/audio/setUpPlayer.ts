import TrackPlayer, { AppKilledPlaybackBehavior, Capability } from 'react-native-track-player';
import { hasErrorCode } from '../nativeErrors';

const PROGRESS_INTERVAL_SEC = 0.25;

export async function setUpPlayer(): Promise<void> {
  try {
    await TrackPlayer.setupPlayer({ autoHandleInterruptions: true });
  } catch (error) {
    // The native player outlives a reload of the JavaScript.
    if (!hasErrorCode(error, 'player_already_initialized')) throw error;
  }
  await TrackPlayer.updateOptions({
    capabilities: [Capability.Play, Capability.Pause, Capability.SeekTo],
    compactCapabilities: [Capability.Play, Capability.Pause],
    progressUpdateEventInterval: PROGRESS_INTERVAL_SEC,
    android: { appKilledPlaybackBehavior: AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification },
  });
}
