import type { PickedFile } from '@downstage/client';
import { useImport, useImporter } from '@downstage/client/importing';
import { IMPORT_CHOICES } from '@downstage/core/importing';
import { FolderInput } from 'lucide-react';
import { useEffect } from 'react';
import { FILE_ICONS } from '../../components/media/fileIcons';
import { Button, PageHeader, Row } from '../../components/ui';
import { useFileDrop } from '../../hooks/useFileDrop';
import { chooseFiles } from '../../services/pickedFiles';
import { ExportGroup } from './ExportGroup';
import { ImportPreview } from './ImportPreview';

export function ImportPage() {
  const importer = useImporter();
  const isOpen = useImport(({ job }) => job !== null);
  const start = (files: PickedFile[]) => files.length > 0 && importer.start(files);
  const dropTarget = useFileDrop(start);
  useEffect(() => importer.close, [importer]);

  if (isOpen) return <ImportPreview />;
  return (
    <div className="page form-width" {...dropTarget}>
      <PageHeader
        kicker="Manage"
        title="Import and export"
        details="Bring in the songbook you have, or take a copy of this one."
      />
      <section aria-label="Import" className="card">
        <div className="state-card drop-zone">
          <span className="tile disc green">
            <FolderInput />
          </span>
          <h2>Drop files here</h2>
          <p>Whole folders work too. You see a preview before anything is added.</p>
          <div className="cluster">
            <Button
              kind="solid"
              onClick={async () => start(await chooseFiles({ kind: 'any', multiple: true }))}
            >
              Choose files
            </Button>
          </div>
        </div>
        <div className="import-kinds">
          {IMPORT_CHOICES.map(({ kind, title, hint }) => (
            <Row key={kind} icon={FILE_ICONS[kind]} title={title} hint={hint} />
          ))}
        </div>
      </section>
      <ExportGroup />
    </div>
  );
}
