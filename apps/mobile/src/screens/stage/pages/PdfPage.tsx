import { pdfPlaceOf } from '@downstage/client/stage';
import { pdfPageNumber } from '@downstage/core/stage';
import { memo } from 'react';
import { PdfPages } from '../../../components/media/PdfPages';
import { useStage, useStageState } from '../StageContext';

export const PdfPage = memo(function PdfPage({ pageId, pdfId }: { pageId: string; pdfId: string }) {
  const stage = useStage();
  const page = useStageState((state) => pdfPageNumber(pdfPlaceOf(state, pageId)));
  return (
    <PdfPages
      attachmentId={pdfId}
      page={page}
      onPageCount={(count) => stage.notePdfPageCount(pageId, count)}
    />
  );
});
