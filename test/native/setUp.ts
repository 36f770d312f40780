import { NativeModules } from 'react-native';
import { documentPicker } from './modules/documentPicker';
import { fileSystem } from './modules/fileSystem';
import { networking } from './modules/networking';
import { nitroModules } from './modules/nitroSqlite';
import * as small from './modules/smallModules';
import { trackPlayer } from './modules/trackPlayer';

// Only the native side is faked. Each library's own JavaScript runs on top of these.
Object.assign(NativeModules, {
  Networking: networking,
  NitroModules: nitroModules,
  ReactNativeBlobUtil: small.blobUtil,
  ReactNativeFs: fileSystem,
  ReactNativeKCKeepAwake: small.keepAwake,
  RNAsyncStorage: small.asyncStorage,
  RNCClipboard: small.nativeClipboard,
  RNCNetInfo: small.netInfo,
  RNCSafeAreaContext: small.safeArea,
  RNCWebViewModule: small.webViewModule,
  RNDocumentPicker: documentPicker,
  RNKeychainManager: small.keychainManager,
  RNKeyEvent: small.eventEmitter,
  RNShare: small.nativeShare,
  TrackPlayerModule: trackPlayer,
});

// Commands to native views are recorded, since no such view exists here.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  dispatchCommand: jest.fn(),
}));
