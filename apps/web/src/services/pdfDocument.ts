import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

GlobalWorkerOptions.workerSrc = workerUrl;

export interface Size {
  width: number;
  height: number;
}

export interface PdfDocument {
  pageCount: number;
  /** A new canvas with the whole page, as large as fits in `box`. Pages are counted from 1. */
  draw: (pageNumber: number, box: Size) => Promise<HTMLCanvasElement>;
}

/** The document stays open until the signal aborts. A damaged file rejects. */
export async function openPdf(uri: string, signal: AbortSignal): Promise<PdfDocument> {
  const data = await (await fetch(uri, { signal })).arrayBuffer();
  const loading = getDocument({ data, isEvalSupported: false });
  signal.addEventListener('abort', () => void loading.destroy());
  const pdf = await loading.promise;

  return {
    pageCount: pdf.numPages,
    async draw(pageNumber, box) {
      const page = await pdf.getPage(Math.min(pageNumber, pdf.numPages));
      const natural = page.getViewport({ scale: 1 });
      const fit = Math.min(box.width / natural.width, box.height / natural.height);
      const viewport = page.getViewport({ scale: fit * devicePixelRatio });
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      canvas.style.width = `${natural.width * fit}px`;
      canvas.role = 'img';
      canvas.ariaLabel = `PDF page ${page.pageNumber}`;
      await page.render({ canvas, viewport }).promise;
      return canvas;
    },
  };
}
