/** The mark, on a 96-unit square: a D whose bowl is a stage's apron, holding three lines of a song. */
export const LOGO = {
  size: 96,
  cornerRadius: 22,
  letter: 'M29 22h19a26 26 0 0 1 0 52H29a4 4 0 0 1-4-4V26a4 4 0 0 1 4-4z',
  lines: 'M36 37h17M36 48h25M36 59h12',
  lineWidth: 5.5,
} as const;
