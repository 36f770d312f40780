import { Linking } from 'react-native';
import { serverUrl } from '../../app.json';
import type { DeviceServices } from '../device/types';
import { audioPlayer } from './audio/audioPlayer';
import { clipboard } from './clipboard';
import { filePicker } from './files/filePicker';
import { fileStore } from './files/fileStore';
import { setKeepAwake } from './keepAwake';
import { keychain } from './keychain';
import { network } from './network';
import { PdfView } from './PdfView';
import { pedal } from './pedal';
import { preferences } from './preferences';
import { shareSheet } from './shareSheet';
import { openDatabase } from './sqlite/database';
import { newId } from './sqlite/newId';
import { WebView } from './WebView';

export { registerPlaybackService } from './audio/playbackService';

export const device: DeviceServices = {
  openDatabase,
  preferences,
  keychain,
  network,
  files: fileStore,
  // React Native's types and Node's each declare an AbortSignal. At run time there is one.
  fetch: (url, request) => fetch(url, request as RequestInit),
  server: { defaultUrl: __DEV__ ? serverUrl.debug : serverUrl.release, allowsHttp: __DEV__ },
  newId,
  now: Date.now,
  filePicker,
  audio: audioPlayer,
  PdfView,
  WebView,
  shareSheet,
  clipboard,
  setKeepAwake,
  pedal,
  openSystemSettings: () => Linking.openSettings(),
  cloudFiles: null,
};
