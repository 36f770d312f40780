import type { ExportFile, ExportFormat } from '@downstage/core/exporting';
import { useState } from 'react';
import { useClient } from '../context';
import { useLibrary } from '../library';
import { exportLibrary } from './exportLibrary';

/** `deliver` hands the finished file to the share sheet, or to the browser's downloads. */
export function useLibraryExport(deliver: (file: ExportFile) => unknown) {
  const { library, notices } = useClient();
  const [underWay, setUnderWay] = useState<ExportFormat | null>(null);

  function exportAs(format: ExportFormat) {
    setUnderWay(format);
    const file = exportLibrary(library, format).finally(() => setUnderWay(null));
    return notices.attempt(file.then(deliver));
  }

  return { songCount: useLibrary(({ catalogue }) => catalogue.length), underWay, exportAs };
}
