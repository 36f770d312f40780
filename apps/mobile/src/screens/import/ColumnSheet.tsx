import { GAPS } from '@downstage/core/design';
import type { ColumnChoice } from '@downstage/core/importing';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Glyph, Label, Sheet, Touchable } from '../../components/ui';
import type { SheetProps } from '../../components/ui/Sheet';

const NO_COLUMN = { column: null, label: 'None', sample: 'Leave this empty' };

interface ColumnSheetProps extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
  choices: ColumnChoice[];
  chosen: number | null;
  onChoose: (column: number | null) => void;
}

export function ColumnSheet({ choices, chosen, onChoose, ...sheet }: ColumnSheetProps) {
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title}>
        {[...choices, NO_COLUMN].map(({ column, label, sample }) => (
          <Touchable
            key={String(column)}
            role="radio"
            aria-checked={column === chosen}
            onPress={() => onChoose(column)}
            style={styles.choice}
          >
            <View style={styles.words}>
              <Label variant="strong" tone={column === chosen ? 'green' : 'main'} numberOfLines={1}>
                {label}
              </Label>
              <Label variant="small" tone="third" numberOfLines={1}>
                {sample || 'Empty'}
              </Label>
            </View>
            {column === chosen && <Glyph icon={Check} tone="green" />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: GAPS.medium },
  words: { flex: 1, gap: GAPS.hair },
});
