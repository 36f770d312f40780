export const MB = 1024 * 1024;
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const SERVER_LIMITS = {
  /** One account's MP3s and PDFs. */
  accountFileBytes: 5 * 1024 * MB,
  /** One account's songs and setlists. It is apart from the files, so that they never crowd out a lyric. */
  libraryBytes: 1024 * MB,
  page: { rows: 500, bytes: MB },
  // A choir on one Wi-Fi is one address, and may share one account.
  signUpsPerAddress: 300,
  wrongPasswordsPerAddress: 300,
  wrongPasswordsPerAccountAndAddress: 20,
  wrongPasswordsPerAccount: 200,
};

export type ServerLimits = typeof SERVER_LIMITS;

/** Long enough for 50 MB on a weak signal. */
export const LONGEST_REQUEST_MS = HOUR;
