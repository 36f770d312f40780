import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { SAMPLE_PATHS, sampleGig } from '../../../dev/samples/gig';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Its type is left unknown, as a phone's picker often leaves it. */
export const fileOf = (name: string, content: string | Uint8Array): TestFile => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

const sample = (path: string) =>
  fileOf(basename(path), readFileSync(join(import.meta.dirname, '../../../dev/samples/dropbox', path)));

export const SAMPLE_MP3 = sample(SAMPLE_PATHS.mp3);
export const SAMPLE_PDF = sample(SAMPLE_PATHS.pdf);
export const SAMPLE_GIG = sampleGig({ mp3: SAMPLE_MP3, pdf: SAMPLE_PDF });
