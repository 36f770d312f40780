import { CORNERS, GAPS, TOUCH_TARGET } from '@downstage/core/design';
import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Label, Touchable } from '../ui';

interface Choice {
  name: string;
  hint?: string | null;
  isCurrent?: boolean;
}

interface ChoiceGridProps<Item extends Choice> {
  label: string;
  choices: Item[];
  columns: number;
  onChoose: (choice: Item) => void;
}

export function ChoiceGrid<Item extends Choice>(props: ChoiceGridProps<Item>) {
  const { label, choices, columns, onChoose } = props;
  // Just under the full width, so that rounding never pushes a row's last tile onto the next.
  const width = `${99.8 / columns}%` as const;
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Label variant="kicker" tone="third">
        {label}
      </Label>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {choices.map((choice) => {
          const { name, hint, isCurrent = false } = choice;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={isCurrent}
              aria-label={hint ? `${name}, ${hint}` : name}
              onPress={() => onChoose(choice)}
              style={[styles.cell, { width }]}
            >
              <View style={[styles.tile, isCurrent && styles.current]}>
                <Label variant="strong" tone={isCurrent ? 'onSolid' : 'main'} style={styles.centred}>
                  {name}
                </Label>
                {!!hint && (
                  <Label variant="small" tone={isCurrent ? 'onSolid' : 'second'} style={styles.centred}>
                    {hint}
                  </Label>
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  section: { gap: GAPS.small },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAPS.tight },
  cell: { padding: GAPS.tight },
  tile: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: GAPS.small,
    borderRadius: CORNERS.field,
    backgroundColor: palette.quietFill,
  },
  current: { backgroundColor: palette.solid },
  centred: { textAlign: 'center' },
}));
