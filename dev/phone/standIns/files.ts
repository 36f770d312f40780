import type { FileStore } from '@downstage/client';
import type { FilePicker } from '../../../apps/mobile/src/device/types';
import { createFileStore } from '../../../apps/web/src/services/fileStore';
import { chooseFiles, toPickedFile } from '../../../apps/web/src/services/pickedFiles';
import { switches } from '../switches';
import { transfersOverTheAir } from './radio';
import { needingRoom } from './storage';

export interface FileLink {
  name: string;
  url: string;
}

export async function fetchAsPicked({ name, url }: FileLink) {
  return toPickedFile(new File([await (await fetch(url)).blob()], name));
}

const stored = createFileStore();
const { upload, download } = transfersOverTheAir(stored);

export const files: FileStore = {
  ...stored,
  keep: needingRoom(stored.keep),
  upload,
  download: needingRoom(download),
};

export const filePicker: FilePicker = {
  async pick(options) {
    if (switches.getState().fileAccess === 'denied') return { outcome: 'denied' };
    const picked = await chooseFiles(options);
    return picked.length > 0 ? { outcome: 'picked', files: picked } : { outcome: 'cancelled' };
  },
};
