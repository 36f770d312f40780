import type { CloudFiles } from '../../../apps/mobile/src/device/types';
import { DROPBOX_PATHS, linkTo } from '../../samples/bundled';
import { fakeCloudFiles } from '../../samples/fakeCloudFiles';
import { switches } from '../switches';
import { fetchAsPicked } from './files';
import { overTheAir } from './radio';

const folder = fakeCloudFiles({
  paths: DROPBOX_PATHS,
  open: (path) => fetchAsPicked(linkTo(path)),
  authorize: () => switches.getState().dropbox === 'granted',
});

export const dropbox: CloudFiles = {
  ...folder,
  connect: () => overTheAir(folder.connect),
  list: (path) => overTheAir(() => folder.list(path)),
  download: (id) => overTheAir(() => folder.download(id)),
};
