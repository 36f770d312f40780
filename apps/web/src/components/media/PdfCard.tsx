import { useFileStatus } from '@downstage/client/attachments';
import { useAttachedFile } from '@downstage/client/playback';
import { pageLabel } from '@downstage/core/media';
import { ChevronLeft, ChevronRight, Download } from 'lucide-react';
import { useState } from 'react';
import { PdfView } from '../../services/PdfView';
import { IconButton } from '../ui';
import { FileWait } from './FileWait';

export function PdfCard({ attachmentId }: { attachmentId: string }) {
  const file = useAttachedFile(attachmentId);
  const fileName = useFileStatus(attachmentId)?.attachment.fileName;
  const [page, setPage] = useState(1);
  const [pageCount, setPageCount] = useState(0);
  const [isDamaged, setDamaged] = useState(false);
  if (file.state !== 'ready' || isDamaged) return <FileWait kind="pdf" file={file} isDamaged={isDamaged} />;
  return (
    <div className="card">
      <div className="card-tools">
        <div className="cluster">
          <IconButton
            icon={ChevronLeft}
            label="Previous page"
            data-repeats
            disabled={page <= 1}
            onClick={() => setPage(page - 1)}
          />
          <span role="status">{pageCount > 0 ? pageLabel(page, pageCount) : 'Opening…'}</span>
          <IconButton
            icon={ChevronRight}
            label="Next page"
            data-repeats
            disabled={page >= pageCount}
            onClick={() => setPage(page + 1)}
          />
        </div>
        <a href={file.uri} download={fileName} className="button plain">
          <Download />
          Download
        </a>
      </div>
      <div className="pdf-paper">
        <PdfView uri={file.uri} page={page} onLoad={setPageCount} onError={() => setDamaged(true)} />
      </div>
    </div>
  );
}
