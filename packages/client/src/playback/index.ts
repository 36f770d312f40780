export type { Player } from './createPlayer';
export type * from './types';
export { useAttachedFile, type AttachedFile } from './useAttachedFile';
export { useAttachmentSlot, type AttachmentDraft } from './useAttachmentSlot';
export { useLengthOffer, usePlayback, usePlayer, type PlayableSong } from './usePlayer';
