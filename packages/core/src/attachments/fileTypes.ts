import { FILE_TOO_LARGE, LIMITS, type AttachmentKind } from '../records';

export const ATTACHMENT_KINDS = ['mp3', 'pdf'] as const satisfies AttachmentKind[];

export const MIME_TYPES: Record<AttachmentKind, string> = { mp3: 'audio/mpeg', pdf: 'application/pdf' };

/** The song's field that points to an attachment of each kind. */
export const ATTACHMENT_FIELD = { mp3: 'audioId', pdf: 'pdfId' } as const;

/** How much of a file `kindOfFile` needs: a PDF's header may start anywhere in its first kilobyte. */
export const HEAD_BYTES = 1024;

function startsWithMp3Frame(head: Uint8Array): boolean {
  // Some encoders pad the start with zeros.
  const [first, second = 0, third = 0] = head.subarray(Math.max(0, head.findIndex(Boolean)));
  const isLayerThree = (second & 0xe6) === 0xe2 && (second & 0x18) !== 0x08;
  const hasRates = (third & 0xf0) !== 0xf0 && (third & 0x0c) !== 0x0c;
  return first === 0xff && isLayerThree && hasRates;
}

/** Judges a file by its first bytes, whatever its name. */
export function kindOfFile(head: Uint8Array): AttachmentKind | null {
  const text = String.fromCharCode(...head.subarray(0, HEAD_BYTES));
  if (text.startsWith('ID3') || startsWithMp3Frame(head)) return 'mp3';
  return text.includes('%PDF-') ? 'pdf' : null;
}

/** Why a file cannot be attached as this kind, or null. */
export function fileProblem(kind: AttachmentKind, sizeBytes: number, head: Uint8Array): string | null {
  if (sizeBytes > LIMITS.fileBytes) return FILE_TOO_LARGE;
  return kindOfFile(head) === kind ? null : `This file is not ${kind === 'mp3' ? 'an MP3' : 'a PDF'}.`;
}

/** "820 KB", "4.2 MB" */
export function formatSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Number((kilobytes / 1024).toFixed(1))} MB`;
}
