import { useAttachedFile } from '@downstage/client/playback';
import { useEffect, useRef, useState } from 'react';
import { FileWait } from '../../components/media/FileWait';
import { usePreparing } from './preparing';

/** About 180 dots an inch on paper. */
const PAGE_DOTS = 1700;

async function drawPages(uri: string, signal: AbortSignal) {
  const { openPdf } = await import('../../services/pdfDocument');
  const pdf = await openPdf(uri, signal);
  const side = PAGE_DOTS / devicePixelRatio;
  const pages = [];
  for (let number = 1; number <= pdf.pageCount; number++) {
    const canvas = await pdf.draw(number, { width: side, height: side });
    // The stylesheet fits it to the paper.
    canvas.style.removeProperty('width');
    pages.push(canvas);
  }
  return pages;
}

export function PrintedPdf({ attachmentId }: { attachmentId: string }) {
  const file = useAttachedFile(attachmentId);
  const frame = useRef<HTMLDivElement>(null);
  const [phase, setPhase] = useState<'drawing' | 'drawn' | 'damaged'>('drawing');
  const uri = file.state === 'ready' ? file.uri : null;
  usePreparing(phase === 'drawing' && file.state !== 'missing');

  useEffect(() => {
    if (!uri) return;
    const open = new AbortController();
    drawPages(uri, open.signal)
      .then((pages) => {
        frame.current?.replaceChildren(...pages);
        setPhase('drawn');
      })
      .catch(() => open.signal.aborted || setPhase('damaged'))
      .finally(() => open.abort());
    return () => open.abort();
  }, [uri]);

  return (
    <>
      {phase !== 'drawn' && <FileWait kind="pdf" file={file} isDamaged={phase === 'damaged'} />}
      <div ref={frame} className="printed-pdf" />
    </>
  );
}
