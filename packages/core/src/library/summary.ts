import { outlineChart } from '../charts';
import { lastEditedAt, type Song, type SongFields } from '../records';
import { foldText } from '../text';

type CopiedField =
  | 'title'
  | 'artist'
  | 'tempoBpm'
  | 'durationSec'
  | 'transpose'
  | 'pickedKey'
  | 'audioId'
  | 'pdfId'
  | 'deleted';

/** What lists, totals and pickers need of a song. It holds no lyrics, so a whole library fits in memory. */
export interface SongSummary extends Pick<SongFields, CopiedField> {
  id: string;
  /** The song's own key: its key field, else the text's `{key}`. */
  key: string | null;
  /** The song's capo field, else the text's `{capo}`. */
  capo: number | null;
  hasLyrics: boolean;
  foldedTitle: string;
  foldedArtist: string;
  updatedAt: number;
}

/** What storage keeps beside a song so that it can be listed and searched without being read. */
export function indexSong(song: Song): { summary: SongSummary; searchText: string } {
  const { id, title, artist, tempoBpm, durationSec, transpose, pickedKey, audioId, pdfId, deleted } = song;
  const outline = outlineChart(song.lyrics);
  return {
    summary: {
      id,
      title,
      artist,
      tempoBpm,
      durationSec,
      transpose,
      pickedKey,
      audioId,
      pdfId,
      deleted,
      key: song.key ?? outline.key,
      capo: song.capo ?? outline.capo,
      hasLyrics: /\S/.test(song.lyrics),
      foldedTitle: foldText(title),
      foldedArtist: foldText(artist ?? ''),
      updatedAt: lastEditedAt(song.history),
    },
    searchText: foldText(outline.lines.join(' ')),
  };
}
