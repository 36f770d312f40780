import { useEffect, useEffectEvent, useRef, useState, type CSSProperties } from 'react';
import type { PdfDocument, Size } from './pdfDocument';

const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'grid',
  placeContent: 'center',
  overflow: 'hidden',
};

interface Props {
  uri: string;
  /** Counted from 1. */
  page: number;
  onLoad: (pageCount: number) => void;
  onError: () => void;
}

/** Fills its positioned parent with one page. pdf.js is fetched when the first PDF is shown. */
export function PdfView({ uri, page, onLoad, onError }: Props) {
  const frame = useRef<HTMLDivElement>(null);
  const [box, setBox] = useState<Size | null>(null);
  const [pdf, setPdf] = useState<PdfDocument | null>(null);
  const reportLoad = useEffectEvent(onLoad);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => setBox(entry?.contentRect ?? null));
    if (frame.current) observer.observe(frame.current);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const showing = new AbortController();
    import('./pdfDocument')
      .then(({ openPdf }) => openPdf(uri, showing.signal))
      .then((opened) => {
        showing.signal.throwIfAborted();
        setPdf(opened);
        reportLoad(opened.pageCount);
      })
      .catch(() => showing.signal.aborted || reportError());
    return () => {
      showing.abort();
      setPdf(null);
    };
  }, [uri]);

  useEffect(() => {
    if (!pdf || !box?.width || !box.height) return;
    let wanted = true;
    // The last page stays up until the next is whole, so a turn never flashes.
    pdf.draw(page, box).then(
      (canvas) => wanted && frame.current?.replaceChildren(canvas),
      () => wanted && reportError(),
    );
    return () => {
      wanted = false;
    };
  }, [pdf, page, box]);

  return <div ref={frame} style={FILL} />;
}
