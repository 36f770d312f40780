import { useLibraryExport } from '@downstage/client/exporting';
import { EXPORT_CHOICES, exportNote } from '@downstage/core/exporting';
import { Download } from 'lucide-react';
import { FILE_ICONS } from '../../components/media/fileIcons';
import { Button, Group, Row } from '../../components/ui';
import { saveTextFile } from '../../services/saveTextFile';

const ICONS = { csv: FILE_ICONS.sheet, chordpro: FILE_ICONS.chart };

export function ExportGroup() {
  const { songCount, underWay, exportAs } = useLibraryExport(saveTextFile);
  return (
    <div className="group">
      <Group label="Export">
        {EXPORT_CHOICES.map(({ format, title, hint }) => (
          <Row key={format} icon={ICONS[format]} title={title} hint={hint}>
            <Button
              icon={Download}
              aria-label={title}
              disabled={songCount === 0}
              busy={underWay === format}
              onClick={() => underWay ?? exportAs(format)}
            >
              Export
            </Button>
          </Row>
        ))}
      </Group>
      <p className="small">{exportNote(songCount)}</p>
    </div>
  );
}
