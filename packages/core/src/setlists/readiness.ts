import type { SongSummary } from '../library';
import { KIND_LABELS } from '../media';
import type { AttachmentKind, SetlistItem } from '../records';
import { countOf } from '../text';
import type { SongsById } from './visibleOrder';

interface Readiness {
  /** "Ready offline", or "1 song and 2 files missing" */
  label: string;
  /** What is not on this device, by name. */
  missing: string[];
}

/** Whether a setlist would play without a connection. A first sync can bring a list before its songs. */
export function offlineReadiness(
  items: readonly SetlistItem[],
  songs: SongsById,
  missingFiles: { song: SongSummary; kind: AttachmentKind }[],
): Readiness {
  const absent = new Map<string, string>();
  for (const item of items) {
    if (item.type === 'song' && !songs.has(item.songId)) absent.set(item.songId, item.songTitle || 'A song');
  }
  const missing = [
    ...absent.values(),
    ...missingFiles.map(({ song, kind }) => `${song.title} (${KIND_LABELS[kind].name})`),
  ];
  const counts = [
    absent.size && countOf(absent.size, 'song'),
    missingFiles.length && countOf(missingFiles.length, 'file'),
  ];
  return {
    label: missing.length === 0 ? 'Ready offline' : `${counts.filter(Boolean).join(' and ')} missing`,
    missing,
  };
}
