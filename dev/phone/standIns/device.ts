import type { DeviceServices } from '../../../apps/mobile/src/device/types';
import { createAudioPlayer } from '../../../apps/web/src/services/audioPlayer';
import { PdfView } from '../../../apps/web/src/services/PdfView';
import { keychain, preferences } from '../../../apps/web/src/services/preferences';
import { activity, type Activity } from '../activity';
import { switches } from '../switches';
import { dropbox } from './dropbox';
import { filePicker, files } from './files';
import { pedal } from './pedal';
import { fetchOverTheAir, network } from './radio';
import { needingRoom, openDatabase } from './storage';
import { WebView } from './WebView';

async function share(item: Activity['shared'][number]) {
  activity.setState(({ shared }) => ({ shared: [...shared, item] }));
}

export const device: DeviceServices = {
  openDatabase,
  preferences: { ...preferences, set: needingRoom(preferences.set) },
  keychain,
  network,
  files,
  fetch: fetchOverTheAir,
  server: {
    defaultUrl: new URLSearchParams(location.search).get('api') ?? import.meta.env.VITE_API_URL ?? '',
    allowsHttp: true,
  },
  newId: () => crypto.randomUUID(),
  now: () => Date.now(),
  filePicker,
  audio: createAudioPlayer(document.body.appendChild(new Audio())),
  PdfView,
  WebView,
  shareSheet: { shareText: share, shareFile: ({ name, ...file }) => share({ title: name, ...file }) },
  clipboard: {
    read: () => navigator.clipboard.readText(),
    write: (text) => navigator.clipboard.writeText(text),
  },
  setKeepAwake: (keptAwake) => activity.setState({ keptAwake }),
  pedal,
  openSystemSettings: async () => activity.setState({ systemSettingsOpened: true }),
  cloudFiles: switches.getState().dropbox === 'absent' ? null : dropbox,
};
