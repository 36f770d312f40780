import type { PickedFile } from '@downstage/client';

const ACCEPTED = { mp3: '.mp3,audio/mpeg', pdf: '.pdf,application/pdf', any: '' };

export function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    uri: URL.createObjectURL(file),
    read: async (maxBytes) => new Uint8Array(await file.slice(0, maxBytes).arrayBuffer()),
  };
}

/** A reader gives a folder's entries a batch at a time, and then an empty one. */
async function entriesOf(reader: FileSystemDirectoryReader): Promise<FileSystemEntry[]> {
  const batch = await new Promise<FileSystemEntry[]>((resolve, reject) =>
    reader.readEntries(resolve, reject),
  );
  return batch.length === 0 ? [] : batch.concat(await entriesOf(reader));
}

/** Hidden files, such as .DS_Store, are left out. */
async function filesIn(entry: FileSystemEntry): Promise<File[]> {
  if (entry.isFile)
    return [
      await new Promise<File>((resolve, reject) => (entry as FileSystemFileEntry).file(resolve, reject)),
    ];
  const entries = await entriesOf((entry as FileSystemDirectoryEntry).createReader());
  return (await Promise.all(entries.filter(({ name }) => !name.startsWith('.')).map(filesIn))).flat();
}

/** What was dropped, with each folder opened. One that cannot be read stays as it is, to be refused by name. */
export async function droppedFiles({ items }: DataTransfer): Promise<PickedFile[]> {
  const dropped = Array.from(items, async (item) => {
    const itself = item.getAsFile() ?? [];
    const entry = item.webkitGetAsEntry();
    return entry?.isDirectory ? filesIn(entry).catch(() => itself) : itself;
  });
  return (await Promise.all(dropped)).flat().map(toPickedFile);
}

/** Opens the browser's file dialog. Cancelling it gives no files. */
export function chooseFiles(options: { kind: keyof typeof ACCEPTED; multiple: boolean }) {
  const input = document.createElement('input');
  Object.assign(input, {
    type: 'file',
    hidden: true,
    accept: ACCEPTED[options.kind],
    multiple: options.multiple,
  });
  // Safari sends no events to an input outside the document.
  document.body.append(input);
  return new Promise<PickedFile[]>((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].map(toPickedFile));
      input.remove();
    };
    input.click();
  });
}
