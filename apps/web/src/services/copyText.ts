import type { Client } from '@downstage/client';

/** Copies, and says whether it worked. */
export async function copyText({ notices }: Client, text: string, done: string) {
  try {
    await navigator.clipboard.writeText(text);
    notices.show(done);
  } catch {
    notices.showError('The browser did not allow copying. Select the text and copy it by hand.');
  }
}
