/** What an iOS module rejects with is not always an instance of Error. */
export const hasErrorCode = (error: unknown, code: string) =>
  typeof error === 'object' && error !== null && 'code' in error && error.code === code;
