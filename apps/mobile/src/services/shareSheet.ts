import { CachesDirectoryPath, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { DeviceServices } from '../device/types';
import { uriOfPath } from './files/paths';

/** On Android the library can hand over files from the cache only. */
const FOLDER = `${CachesDirectoryPath}/shared`;

export const shareSheet: DeviceServices['shareSheet'] = {
  async shareText({ title, text }) {
    await Share.open({ title, subject: title, message: text, failOnCancel: false });
  },
  async shareFile({ name, mimeType, text }) {
    const path = `${FOLDER}/${name.replaceAll('/', '-')}`;
    await mkdir(FOLDER);
    await writeFile(path, text, 'utf8');
    await Share.open({
      title: name,
      subject: name,
      url: uriOfPath(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
