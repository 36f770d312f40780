import { useClient } from '@downstage/client';
import { useSetting } from '@downstage/client/settings';
import { useDevice } from '../../device/DeviceContext';

/** Neither action rejects: each tells the user what went wrong, and resolves to whether it worked. */
export function useDropboxLink() {
  const { settings, notices } = useClient();
  const { cloudFiles } = useDevice();

  async function connect() {
    if (!(await cloudFiles?.connect()))
      throw new Error('Dropbox access was denied, so it stays disconnected.');
    await settings.change({ dropboxLinked: true });
  }

  async function disconnect() {
    await cloudFiles?.disconnect();
    await settings.change({ dropboxLinked: false });
  }

  return {
    cloudFiles,
    linked: useSetting('dropboxLinked'),
    connect: () => notices.attempt(connect()),
    disconnect: () => notices.attempt(disconnect()),
  };
}
