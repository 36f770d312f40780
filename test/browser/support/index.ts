export { expect } from '@playwright/test';
export { generateSongs } from '../../../dev/samples/generateSongs';
export { newAccount } from './accounts';
export { fileOf, SAMPLE_GIG, SAMPLE_MP3, SAMPLE_PDF } from './files';
export { test } from './fixtures';
export type { Phone } from './Phone';
