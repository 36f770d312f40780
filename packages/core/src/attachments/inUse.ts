import type { Attachment, SongFields } from '../records';

type FileIdsBySong = ReadonlyMap<string, Pick<SongFields, 'audioId' | 'pdfId'>>;

export function isNamedBySong({ id, songId }: Attachment, songs: FileIdsBySong): boolean {
  const song = songs.get(songId);
  return song?.audioId === id || song?.pdfId === id;
}

/** Whether a file's bytes must be kept. The song's word counts for more than the attachment's `deleted`. */
export const isInUse = (attachment: Attachment, songs: FileIdsBySong) =>
  !attachment.deleted || isNamedBySong(attachment, songs);
