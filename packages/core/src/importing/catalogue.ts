import type { SongSummary } from '../library';
import type { AttachmentKind } from '../records';
import { foldText } from '../text';
import { oneLine } from './readSong';
import type { ImportedSong, SongDetails } from './types';

export type LibrarySong = Pick<
  SongSummary,
  'id' | 'title' | 'artist' | 'hasLyrics' | 'audioId' | 'pdfId' | keyof SongDetails
>;

/** For each kind of attachment, which of the import's files to attach. */
export type PlannedFiles = Partial<Record<AttachmentKind, number>>;

export interface NewSong {
  song: ImportedSong;
  files: PlannedFiles;
  file: string;
  line: number | null;
}

/** A song of the library, and what the import has for it. */
export interface KnownSong {
  song: LibrarySong;
  files: PlannedFiles;
  fillIn: Partial<SongDetails & { lyrics: string }>;
}

export type Entry = NewSong | KnownSong;

/** Stricter than search, since "Blues in C#" is not "Blues in C". */
const comparable = (text: string) =>
  oneLine(text.normalize('NFKC').toLowerCase()).replace(/[‘’]/g, "'").replace(/[“”]/g, '"');

const pairOf = ({ title, artist }: Pick<ImportedSong, 'title' | 'artist'>) =>
  `${comparable(title)}\n${comparable(artist ?? '')}`;

/** File names lose their punctuation on the way. */
const asFileName = (text: string) => foldText(text.replace(/[#♯]/g, ' sharp ')) || comparable(text);

/** The library's songs and those that the import has met so far. */
export function createCatalogue({ findsByFileName }: { findsByFileName: boolean }) {
  const byPair = new Map<string, Entry>();
  const byName = new Map<string, Entry[]>();

  return {
    add(entry: Entry) {
      const pair = pairOf(entry.song);
      if (!byPair.has(pair)) byPair.set(pair, entry);
      if (!findsByFileName) return;
      const { title, artist } = entry.song;
      const names = artist ? [title, `${artist} ${title}`, `${title} ${artist}`] : [title];
      for (const name of new Set(names.map(asFileName))) {
        const namesakes = byName.get(name) ?? [];
        namesakes.push(entry);
        byName.set(name, namesakes);
      }
    },
    duplicateOf: (song: Pick<ImportedSong, 'title' | 'artist'>) => byPair.get(pairOf(song)),
    /** The songs that "Low Tide", "The Ferrymen - Low Tide" or "03 Low Tide" may mean. */
    namedBy: (stem: string): Entry[] =>
      byName.get(asFileName(stem)) ??
      byName.get(asFileName(stem.replace(/^(0\d |\d{1,3} ?[.\-_])/, ''))) ??
      [],
  };
}

export type Catalogue = ReturnType<typeof createCatalogue>;
