import type { PickedFile } from '@downstage/client';
import { isTooLarge } from '@downstage/core/importing';
import { stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FilePicker } from '../../device/types';
import { hasErrorCode } from '../nativeErrors';
import { pathOfUri } from './paths';
import { readBytes } from './readBytes';

const FILE_TYPES = {
  // Android's providers disagree on an MP3's type.
  mp3: Platform.OS === 'ios' ? 'public.mp3' : types.audio,
  pdf: types.pdf,
  any: types.allFiles,
};

// A failed copy has a message but no code.
const NO_PERMISSION = /permission/i;
const EMPTY_ON_ANDROID = /^No data was copied/;

export const filePicker: FilePicker = {
  async pick({ kind, multiple }) {
    try {
      const documents = await pick({ type: FILE_TYPES[kind], allowMultiSelection: multiple });
      const results = await Promise.all(documents.map(bringIn));
      if (results.every(({ denied }) => denied)) return { outcome: 'denied' };
      return { outcome: 'picked', files: results.map(({ file }) => file) };
    } catch (error) {
      // The second code answers a double tap. The first tap's picker is still open.
      const quietCodes = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];
      if (quietCodes.some((code) => hasErrorCode(error, code))) return { outcome: 'cancelled' };
      throw error;
    }
  },
};

/** Copies a document into the cache, since the system lends the original only briefly. */
async function bringIn(picked: DocumentPickerResponse): Promise<{ file: PickedFile; denied?: boolean }> {
  const { uri, size } = picked;
  // iOS spells an accented letter as two characters.
  const name = picked.name?.normalize() ?? 'Untitled';
  // It will be refused, and copying it first could take minutes.
  if (size !== null && isTooLarge({ name, sizeBytes: size })) return { file: fileAt(uri, name, size) };

  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') {
    return { file: fileAt(copy.localUri, name, (await stat(pathOfUri(copy.localUri))).size) };
  }
  if (EMPTY_ON_ANDROID.test(copy.copyError)) return { file: fileAt(uri, name, 0) };

  // It fails on being read, so the files picked along with it still go through.
  return {
    file: { uri, name, sizeBytes: size ?? 0, read: () => Promise.reject(new Error(copy.copyError)) },
    denied: NO_PERMISSION.test(copy.copyError),
  };
}

const fileAt = (uri: string, name: string, sizeBytes: number): PickedFile => ({
  uri,
  name,
  sizeBytes,
  read: (maxBytes = sizeBytes) => readBytes(pathOfUri(uri), Math.min(maxBytes, sizeBytes)),
});
