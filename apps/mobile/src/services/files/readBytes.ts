import { read } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';

/** The length must not pass the file's end. To iOS a length of 0 would mean the whole file. */
export const readBytes = async (path: string, length: number): Promise<Uint8Array> =>
  length === 0 ? new Uint8Array() : fromBase64(await read(path, length, 0, 'base64'));
