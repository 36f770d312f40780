import { Platform } from 'react-native';
import { documentPicker, willPick } from '../../../../../test/native/modules/documentPicker';
import { nativeError } from '../../../../../test/native/modules/nativeError';
import { filePicker } from './filePicker';

const pickAny = () => filePicker.pick({ kind: 'any', multiple: true });
const textOf = async (file, maxBytes?: number) => Buffer.from(await file.read(maxBytes)).toString();

const DENIED = Platform.select({
  android: 'Permission Denial: reading uri content://documents/1 requires that you obtain access',
  ios: '“Song.cho” couldn’t be moved because you don’t have permission to access “Inbox”.',
});

test.each([
  ['mp3', { ios: 'public.mp3', android: 'audio/*' }],
  ['pdf', { ios: 'com.adobe.pdf', android: 'application/pdf' }],
  ['any', { ios: 'public.item', android: '*/*' }],
])('asks the system for %s files', async (kind, type) => {
  willPick({ name: 'File', content: 'x' });
  await filePicker.pick({ kind, multiple: false });
  expect(documentPicker.pick.mock.lastCall[0]).toMatchObject({
    type: [Platform.select(type)],
    allowMultiSelection: false,
  });
});

test('reads all of a file or only its start', async () => {
  willPick({ name: 'River Road.cho', content: '[G]Hello' });
  const [file] = (await pickAny()).files;
  expect(file).toMatchObject({ name: 'River Road.cho', sizeBytes: 8 });
  expect(await textOf(file)).toBe('[G]Hello');
  expect(await textOf(file, 3)).toBe('[G]');
  expect(await textOf(file, 0)).toBe('');
  expect(await textOf(file, 999)).toBe('[G]Hello');
});

test('keeps apart files with the same name, an odd name or none', async () => {
  willPick(
    { name: 'Song.cho', content: 'one' },
    { name: 'Song.cho', content: 'two' },
    { name: 'AC/DC 100% Cafe\u0301.cho', content: 'three' },
    { name: null, size: null, content: 'four' },
  );
  const { files } = await pickAny();
  expect(files.map((file) => file.name)).toEqual(['Song.cho', 'Song.cho', 'AC/DC 100% Café.cho', 'Untitled']);
  expect(await Promise.all(files.map((file) => textOf(file)))).toEqual(['one', 'two', 'three', 'four']);
});

test('an empty file is empty, not a failure', async () => {
  willPick({ name: 'Empty.csv', content: '', size: null });
  const [file] = (await pickAny()).files;
  expect(file.sizeBytes).toBe(0);
  expect(await textOf(file)).toBe('');
});

test('does not copy a file that is too large to accept', async () => {
  documentPicker.keepLocalCopy.mockClear();
  willPick({ name: 'Concert.mp3', content: '', size: 2e9 });
  expect((await pickAny()).files).toMatchObject([{ name: 'Concert.mp3', sizeBytes: 2e9 }]);
  expect(documentPicker.keepLocalCopy).not.toHaveBeenCalled();
});

test('a file that cannot be copied fails alone', async () => {
  willPick({ name: 'Locked.cho', content: 'x', copyError: DENIED }, { name: 'Fine.cho', content: 'fine' });
  const [locked, fine] = (await pickAny()).files;
  await expect(locked.read()).rejects.toThrow(DENIED);
  expect(await textOf(fine)).toBe('fine');
});

test('reports denied access', async () => {
  willPick({ name: 'Song.cho', content: 'x', copyError: DENIED });
  expect(await pickAny()).toEqual({ outcome: 'denied' });
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('%s counts as cancelled', async (code) => {
  documentPicker.pick.mockRejectedValueOnce(Platform.OS === 'ios' ? { code } : nativeError(code));
  expect(await pickAny()).toEqual({ outcome: 'cancelled' });
});

test.each(['UNABLE_TO_OPEN_FILE_TYPE', 'NULL_PRESENTER'])('%s is a failure', async (code) => {
  documentPicker.pick.mockRejectedValueOnce(nativeError(code));
  await expect(pickAny()).rejects.toThrow(code);
});
