import {
  columnChoices,
  FIELD_LABELS,
  IMPORT_FIELDS,
  mapColumn,
  unusedColumnsNote,
  type ColumnMapping,
  type SheetSource,
} from '@downstage/core/importing';
import { useId } from 'react';
import { Group, Switch } from '../../components/ui';

interface ColumnsCardProps {
  source: SheetSource;
  label: string;
  disabled: boolean;
  onChange: (mapping: ColumnMapping) => void;
}

export function ColumnsCard({ source: { sheet, mapping }, label, disabled, onChange }: ColumnsCardProps) {
  const id = useId();
  const choices = columnChoices(sheet, mapping);
  const note = unusedColumnsNote(choices, mapping);
  return (
    <Group label={label}>
      <fieldset disabled={disabled} className="stack padded">
        <div className="import-columns">
          {IMPORT_FIELDS.map((field) => {
            const chosen = choices[mapping.columns[field] ?? -1];
            return (
              <div key={field} className="field">
                <label htmlFor={id + field}>{FIELD_LABELS[field]}</label>
                <div className="field-box">
                  <select
                    id={id + field}
                    value={chosen?.column ?? ''}
                    onChange={({ target: { value } }) =>
                      onChange(mapColumn(mapping, field, value === '' ? null : Number(value)))
                    }
                  >
                    <option value="">None</option>
                    {choices.map(({ column, label }) => (
                      <option key={column} value={column}>
                        {label}
                      </option>
                    ))}
                  </select>
                </div>
                <p className="small">{chosen?.sample}</p>
              </div>
            );
          })}
        </div>
        {note && <p className="small">{note}</p>}
        {sheet.knownHeadings < 2 && (
          <Switch
            label="First row is headings"
            checked={mapping.hasHeadings}
            onChange={(hasHeadings) => onChange({ ...mapping, hasHeadings })}
          />
        )}
      </fieldset>
    </Group>
  );
}
