import { CORNERS, GAPS, TOUCH_TARGET } from '@downstage/core/design';
import {
  columnChoices,
  FIELD_LABELS,
  IMPORT_FIELDS,
  mapColumn,
  unusedColumnsNote,
  type ColumnMapping,
  type ImportField,
  type SheetSource,
} from '@downstage/core/importing';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';
import { Glyph, Group, Label, Row, Toggle, Touchable } from '../../components/ui';
import { themedStyles } from '../../theme';
import { ColumnSheet } from './ColumnSheet';

const HEADINGS = 'First row is headings';

interface ColumnsCardProps {
  source: SheetSource;
  label: string;
  onChange: (mapping: ColumnMapping) => void;
}

export function ColumnsCard({ source: { sheet, mapping }, label, onChange }: ColumnsCardProps) {
  const styles = useStyles();
  const [field, setField] = useState<ImportField>('title');
  const [choosing, setChoosing] = useState(false);
  const choices = columnChoices(sheet, mapping);
  const note = unusedColumnsNote(choices, mapping);

  function open(chosen: ImportField) {
    setField(chosen);
    setChoosing(true);
  }

  function choose(column: number | null) {
    setChoosing(false);
    onChange(mapColumn(mapping, field, column));
  }

  return (
    <View>
      <Group label={label}>
        <View style={styles.fields}>
          {IMPORT_FIELDS.map((name) => {
            const column = choices[mapping.columns[name] ?? -1]?.label;
            return (
              <Touchable
                key={name}
                aria-label={`${FIELD_LABELS[name]} column: ${column ?? 'None'}`}
                onPress={() => open(name)}
                style={[styles.field, column !== undefined && styles.mapped]}
              >
                <View style={styles.words}>
                  <Label variant="small" tone="second">
                    {FIELD_LABELS[name]}
                  </Label>
                  <Label variant="label" tone={column ? 'green' : 'third'} numberOfLines={1}>
                    {column ?? 'None'}
                  </Label>
                </View>
                <Glyph icon={ChevronDown} size={14} tone="third" />
              </Touchable>
            );
          })}
          {note !== null && (
            <Label variant="small" tone="third" numberOfLines={3} style={styles.note}>
              {note}
            </Label>
          )}
        </View>
        {sheet.knownHeadings < 2 && (
          <Row title={HEADINGS}>
            <Toggle
              label={HEADINGS}
              value={mapping.hasHeadings}
              onChange={(hasHeadings) => onChange({ ...mapping, hasHeadings })}
            />
          </Row>
        )}
      </Group>
      <ColumnSheet
        visible={choosing}
        title={`${FIELD_LABELS[field]} column`}
        choices={choices}
        chosen={mapping.columns[field] ?? null}
        onChoose={choose}
        onClose={() => setChoosing(false)}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, padding: GAPS.small },
  field: {
    flexGrow: 1,
    minWidth: 88,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.tight,
    paddingHorizontal: 10,
    paddingVertical: GAPS.tight,
    borderRadius: CORNERS.tile,
    backgroundColor: palette.quietFill,
  },
  mapped: { backgroundColor: palette.greenWash },
  words: { flexGrow: 1, flexShrink: 1 },
  note: { width: '100%', padding: GAPS.tight },
}));
