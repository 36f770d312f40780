import type { AttachmentKind } from '../records';

export const KIND_LABELS: Record<AttachmentKind, { name: string; purpose: string; damaged: string }> = {
  mp3: { name: 'MP3', purpose: 'A backing track or a recording', damaged: 'This MP3 cannot be played' },
  pdf: { name: 'PDF', purpose: 'Sheet music or a scanned chart', damaged: 'This PDF cannot be shown' },
};

export const DAMAGED_ADVICE = 'The file may be damaged or locked. Edit the song to replace it.';

export const missingLabel = (kind: AttachmentKind) => `The ${KIND_LABELS[kind].name} is not on this device`;

/** "Uploading 40%" */
export const transferLabel = (verb: 'Uploading' | 'Downloading', fraction: number) =>
  `${verb} ${Math.floor(fraction * 100)}%`;

export const pageLabel = (page: number, pageCount: number) => `Page ${page} of ${pageCount}`;
