import { toWire } from '@downstage/core/api';
import { inBatches } from '@downstage/client/pacing';
import { buildLibrary, type LibraryPlan } from '../../../../dev/samples/library';
import type { TestFile } from '../../support/files';

const SONGS_A_PUSH = 500;

/** Puts a library on the server, as another device would have. */
export async function seedAccount(serverUrl: string, token: string, plan: LibraryPlan<TestFile>) {
  async function post(path: string, body: FormData | Blob) {
    const answer = await fetch(serverUrl + path, {
      method: 'POST',
      headers: { Authorization: `Bearer ${token}` },
      body,
    });
    if (!answer.ok) throw new Error(await answer.text());
    return answer.json();
  }

  const sized = (file?: TestFile) => file && { ...file, sizeBytes: file.buffer.length };
  const songs = plan.songs?.map((song) => ({ ...song, mp3: sized(song.mp3), pdf: sized(song.pdf) }));
  const { records, attached } = buildLibrary({ ...plan, songs });

  for (const { attachment, file } of attached) {
    const form = new FormData();
    form.append('file', new Blob([new Uint8Array(file.buffer)]), file.name);
    attachment.remoteKey = (await post('/files', form)).remoteKey;
  }
  const pushes = inBatches(records.songs, SONGS_A_PUSH).map((songs) => ({
    songs,
    setlists: [],
    attachments: [],
  }));
  for (const push of [...pushes, { ...records, songs: [] }]) {
    await post('/sync', new Blob([JSON.stringify(toWire(push))], { type: 'application/json' }));
  }
  return records;
}
