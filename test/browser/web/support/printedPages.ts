import type { Page } from '@playwright/test';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Prints the page to a PDF, and gives the text of each sheet without its spaces, which a PDF does not keep. */
export async function printedPages(page: Page, format: 'A4' | 'Letter' = 'A4') {
  const pdf = await getDocument({ data: new Uint8Array(await page.pdf({ format })) }).promise;
  const texts: string[] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    texts.push(squeezed(items.map((item) => ('str' in item ? item.str : '')).join('')));
  }
  await pdf.destroy();
  return texts;
}

export const squeezed = (text: string) => text.replace(/\s/g, '');
