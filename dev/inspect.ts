import { readSources } from '@downstage/client/importing';
import { createSlicer } from '@downstage/client/pacing';
import { chartContents, readChart, suggestKey, type ChartOptions } from '@downstage/core/charts';
import { NO_TRANSPOSITION, parseKey, pickKey } from '@downstage/core/chords';
import { planImport, type ImportedSong, type Remark } from '@downstage/core/importing';
import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

const USAGE = 'Usage: npm run -s inspect -- FILE… [--transpose=N | --to=KEY]';

type Moving = (song: ImportedSong) => ChartOptions;

function readArguments(): { paths: string[]; moving: Moving } {
  const { values, positionals: paths } = parseArgs({
    allowPositionals: true,
    options: { transpose: { type: 'string' }, to: { type: 'string' } },
  });
  const { transpose = '0', to } = values;
  if (paths.length === 0) throw new Error('Name at least one file.');
  if (!/^[+-]?\d{1,3}$/.test(transpose)) throw new Error('--transpose takes a whole number of semitones.');
  if (to === undefined) return { paths, moving: ({ key }) => ({ key, transpose: Number(transpose) % 12 }) };

  const target = parseKey(to);
  if (values.transpose !== undefined) throw new Error('Give --transpose or --to, not both.');
  if (target === null) throw new Error('--to takes a key such as G, Bb or F#m.');
  const moving: Moving = (song) => {
    const key = song.key ?? suggestKey(song.lyrics);
    return { key, ...pickKey({ capo: null, ...NO_TRANSPOSITION, key }, target) };
  };
  return { paths, moving };
}

async function planFor(path: string) {
  const file = {
    name: basename(path),
    sizeBytes: (await stat(path)).size,
    uri: path,
    read: async (maxBytes?: number) => (await readFile(path)).subarray(0, maxBytes),
  };
  const run = createSlicer();
  return run(planImport(await readSources([file], run), []));
}

/** What concerns a whole file is listed under its first line. */
const byLine = (remarks: Remark[]) => remarks.map(({ line, message }) => ({ line: line ?? 1, message }));

async function inspect(file: string, moving: Moving) {
  try {
    const plan = await planFor(resolve(process.env.INIT_CWD ?? '', file));
    const songs = plan.songs.map(({ song }) => {
      const { title, artist, key, tempoBpm, durationSec, notes, lyrics } = song;
      const shown = chartContents(readChart(lyrics, moving(song)));
      return { title, artist, key, tempoBpm, durationSec, notes: notes || null, lyrics, ...shown };
    });
    return {
      file,
      songs,
      errors: byLine(plan.errors),
      warnings: byLine(plan.warnings),
      skipped: byLine(plan.skipped),
    };
  } catch (error) {
    return {
      file,
      songs: [],
      errors: [{ line: 1, message: (error as Error).message }],
      warnings: [],
      skipped: [],
    };
  }
}

try {
  const { paths, moving } = readArguments();
  for (const path of paths) console.log(JSON.stringify(await inspect(path, moving)));
} catch (error) {
  console.error(`${(error as Error).message}\n${USAGE}`);
  process.exitCode = 2;
}
