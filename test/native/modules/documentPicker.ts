import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { CACHES } from './fileSystem';

interface Document {
  name: string | null;
  content: string | Uint8Array;
  /** What the provider reports, when that is not the true size. */
  size?: number | null;
  copyError?: string;
}

const documents = new Map<string, Document>();

function copy({ uri, fileName }, folder: string) {
  const { content, copyError } = documents.get(uri);
  const isEmptyOnAndroid = Platform.OS === 'android' && content.length === 0;
  if (copyError || isEmptyOnAndroid) {
    return {
      status: 'error',
      sourceUri: uri,
      copyError: copyError ?? 'No data was copied to the destination file',
    };
  }
  fs.writeFileSync(`${folder}/${fileName}`, content);
  return { status: 'success', sourceUri: uri, localUri: pathToFileURL(`${folder}/${fileName}`).href };
}

export const documentPicker = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(async ({ files }) => {
    const folder = fs.mkdtempSync(`${CACHES}/`);
    return files.map((file) => copy(file, folder));
  }),
};

/** Sets what the user chooses the next time that the picker opens. */
export function willPick(...chosen: Document[]) {
  const folder = Platform.OS === 'ios' ? 'file:///tmp/Inbox' : 'content://documents';
  documentPicker.pick.mockResolvedValueOnce(
    chosen.map((document) => {
      const uri = `${folder}/${documents.size}`;
      documents.set(uri, document);
      const { name, content, size = Buffer.byteLength(content) } = document;
      return { uri, name, size, type: null, nativeType: null, error: null };
    }),
  );
}
