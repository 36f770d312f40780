export const LIMITS = {
  titleLength: 200,
  artistLength: 200,
  lyricsBytes: 100 * 1024,
  tempoBpm: { min: 20, max: 300 },
  durationSec: { min: 0, max: 3600 },
  transpose: { min: -11, max: 11 },
  capo: { min: 0, max: 11 },
  zoomScale: { min: 0.5, max: 3 },
  scrollSpeed: { min: 0.1, max: 5 },
  setlistNameLength: 120,
  venueLength: 200,
  breakLabelLength: 120,
  itemNoteLength: 200,
  itemsPerSetlist: 2000,
  gapSec: { min: 0, max: 3600 },
  /** A set's target, and a break's length. */
  slotSec: { min: 0, max: 12 * 3600 },
  fileNameLength: 255,
  fileBytes: 50 * 1024 * 1024,
} as const;

export const FILE_TOO_LARGE = 'File too large';
