import { writeExport, type ExportFile, type ExportFormat } from '@downstage/core/exporting';
import { byId, type Song } from '@downstage/core/records';
import { localDay } from '@downstage/core/time';
import { createSlicer, inBatches } from '../pacing';
import type { Library } from '../library';

const READ_BATCH = 500;

/** Every song that is not deleted, by title, as one file to share or save. */
export async function exportLibrary(library: Library, format: ExportFormat): Promise<ExportFile> {
  const { catalogue } = await library.settled();
  const songs: Song[] = [];
  for (const ids of inBatches(
    catalogue.map(({ id }) => id),
    READ_BATCH,
  )) {
    const found = byId(await library.readSongs(ids));
    songs.push(...ids.flatMap((id) => found.get(id) ?? []));
  }
  return createSlicer()(writeExport(format, songs, localDay(library.now())));
}
