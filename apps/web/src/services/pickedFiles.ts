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
