import type { Transfer } from '@downstage/client';
import { uriOfPath } from './paths';

/** The file library's own uploader drops network errors on iOS, and `fetch` reports no progress. */
export function uploadFrom(
  path: string,
  { url, headers, localPath, mimeType, onProgress, signal }: Transfer & { mimeType: string },
): Promise<{ status: number; body: string }> {
  return new Promise((resolve, reject) => {
    const fail = () => reject(new Error('The upload did not finish.'));
    if (signal.aborted) return fail();

    const form = new FormData();
    form.append('file', { uri: uriOfPath(path), name: localPath, type: mimeType });

    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded }) => onProgress(loaded);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = fail;
    request.ontimeout = fail;
    request.onabort = fail;
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
