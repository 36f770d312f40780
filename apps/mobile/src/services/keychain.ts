import type { Keychain } from '@downstage/client';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'com.downstage.app.token';

export const keychain: Keychain = {
  async read() {
    // Moving to a new Android phone brings the token along without the key that decrypts it.
    const saved = await getGenericPassword({ service }).catch(() => null);
    return saved ? saved.password : null;
  },
  async write(token) {
    await setGenericPassword('token', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
