import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Linking, Platform } from 'react-native';
import { device } from '.';
import { CACHES } from '../../../../test/native/modules/fileSystem';
import { nativeError } from '../../../../test/native/modules/nativeError';
import {
  asyncStorage,
  changeConnection,
  keepAwake,
  keychainManager,
  nativeClipboard,
  nativeShare,
} from '../../../../test/native/modules/smallModules';

describe('preferences', () => {
  test('gives back what was set, and null for the rest', async () => {
    await device.preferences.set('settings', '{}');
    expect(await device.preferences.get('settings')).toBe('{}');
    expect(await device.preferences.get('other')).toBeNull();
  });

  test('rejects when the value was not saved', async () => {
    asyncStorage.setValues.mockRejectedValueOnce(nativeError('AsyncStorageError', 'disk is full'));
    await expect(device.preferences.set('settings', '{}')).rejects.toThrow('disk is full');
  });
});

describe('keychain', () => {
  test('keeps a token until it is cleared', async () => {
    expect(await device.keychain.read()).toBeNull();
    await device.keychain.write('secret');
    expect(await device.keychain.read()).toBe('secret');
    await device.keychain.clear();
    expect(await device.keychain.read()).toBeNull();
  });

  test('counts a token that cannot be decrypted as none', async () => {
    keychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(nativeError('E_CRYPTO_FAILED'));
    expect(await device.keychain.read()).toBeNull();
  });

  test('rejects when the token was not saved', async () => {
    keychainManager.setGenericPasswordForOptions.mockRejectedValueOnce(nativeError('E_INTERNAL_ERROR'));
    await expect(device.keychain.write('secret')).rejects.toThrow('E_INTERNAL_ERROR');
  });
});

describe('network', () => {
  test('reports the present state, then only real changes, and polls no address', async () => {
    const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No requests are expected'));
    const heard = [];
    let stop;
    await new Promise((resolve) => (stop = device.network.watch((online) => resolve(heard.push(online)))));

    changeConnection('cellular', true);
    changeConnection('unknown', null);
    changeConnection('none', false);
    changeConnection('wifi', true);
    stop();
    changeConnection('none', false);

    expect(heard).toEqual([true, false, true]);
    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('clipboard', () => {
  test('reads what was written', async () => {
    await device.clipboard.write('[G]Hello');
    expect(await device.clipboard.read()).toBe('[G]Hello');
  });

  test('reads a copied picture as no text', async () => {
    nativeClipboard.getString.mockResolvedValueOnce(Platform.OS === 'android' ? 'null' : '');
    expect(await device.clipboard.read()).toBe('');
  });
});

describe('shareSheet', () => {
  const message = { title: 'Friday Gig', text: '1. River Road' };

  test('shares text, with the title as the subject of a mail', async () => {
    await device.shareSheet.shareText(message);
    expect(nativeShare.open.mock.lastCall[0]).toMatchObject({
      subject: 'Friday Gig',
      message: '1. River Road',
    });
  });

  test('shares a file from the cache, whatever its name holds', async () => {
    await device.shareSheet.shareFile({ name: 'AC/DC #1? 100%.cho', mimeType: 'text/plain', text: 'Été 🎸' });
    const { url, urls, type } = nativeShare.open.mock.lastCall[0];
    const path = fileURLToPath(url ?? urls[0]);
    expect(path).toBe(`${CACHES}/shared/AC-DC #1? 100%.cho`);
    expect(fs.readFileSync(path, 'utf8')).toBe('Été 🎸');
    expect(type).toBe('text/plain');
  });

  test('does not count closing the sheet as a failure', async () => {
    nativeShare.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });
    await expect(device.shareSheet.shareText(message)).resolves.toBeUndefined();
  });

  test('rejects when sharing fails', async () => {
    nativeShare.open.mockRejectedValueOnce(nativeError('error', 'activityError'));
    await expect(device.shareSheet.shareText(message)).rejects.toThrow('activityError');
  });
});

test('keep-awake follows the last call, however many came before', () => {
  device.setKeepAwake(true);
  device.setKeepAwake(true);
  expect(keepAwake.isOn).toBe(true);
  device.setKeepAwake(false);
  expect(keepAwake.isOn).toBe(false);
});

test("opens the system's Settings", async () => {
  await device.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('only a debug build allows plain http', () => {
  expect(device.server.allowsHttp).toBe(true);

  const isDebugBuild = jest.replaceProperty(globalThis, '__DEV__', false);
  jest.isolateModules(() => {
    const { server } = jest.requireActual('.').device;
    expect(server.allowsHttp).toBe(false);
    expect(server.defaultUrl).toMatch(/^(https:|$)/);
  });
  isDebugBuild.restore();
});
