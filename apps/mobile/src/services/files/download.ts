import type { Transfer } from '@downstage/client';
import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';

const PROGRESS_INTERVAL_MS = 250;
/** Longer than the caller waits before it aborts. The library's own limit is five seconds. */
const CONNECTION_TIMEOUT_MS = 60_000;

/** Resolves to the answer's status, whatever that is. */
export function downloadTo(path: string, { url, headers, onProgress, signal }: Transfer): Promise<number> {
  return new Promise((resolve, reject) => {
    const fail = () => reject(new Error('The download did not finish.'));
    if (signal.aborted) return fail();

    let expectedBytes = 0;
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      begin: ({ contentLength }) => (expectedBytes = contentLength),
      progress: ({ bytesWritten }) => onProgress(bytesWritten),
      // When a broken download could be resumed, iOS calls this and never settles the promise.
      resumable: fail,
    });
    promise.then(({ statusCode, bytesWritten }) => {
      if (statusCode === 200 && bytesWritten < expectedBytes) fail();
      else resolve(statusCode);
    }, reject);

    signal.addEventListener('abort', () => {
      stopDownload(jobId);
      // Android notices the stop only when more bytes arrive.
      fail();
    });
  });
}
