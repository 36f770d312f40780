import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import jbig2Url from 'pdfjs-dist/wasm/jbig2.wasm?url';
import jpeg2000Url from 'pdfjs-dist/wasm/openjpeg.wasm?url';

GlobalWorkerOptions.workerSrc = workerUrl;

const DECODERS = { 'jbig2.wasm': jbig2Url, 'openjpeg.wasm': jpeg2000Url };

const fetchBytes = async (url: string, signal?: AbortSignal) =>
  new Uint8Array(await (await fetch(url, { signal })).arrayBuffer());

/** Without these decoders a scanned page is blank. The build renames them, so pdf.js cannot find them itself. */
class WasmFactory {
  fetch = ({ filename }: { filename: keyof typeof DECODERS }) => fetchBytes(DECODERS[filename]);
}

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
  const data = await fetchBytes(uri, signal);
  const loading = getDocument({ data, WasmFactory, isEvalSupported: false });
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
