import { CORNERS, GAPS } from '@downstage/core/design';
import { previewCounts, type ImportPlan, type PreviewGroup } from '@downstage/core/importing';
import { formatCount } from '@downstage/core/text';
import { View } from 'react-native';
import { Label, Touchable } from '../../components/ui';
import { themedStyles } from '../../theme';

export const GROUP_TONES = { songs: 'green', errors: 'red', warnings: 'amber', skipped: 'second' } as const;

export interface CountFilter {
  only: PreviewGroup | null;
  onToggle: (group: PreviewGroup) => void;
}

export function CountCards({ plan, only, onToggle }: CountFilter & { plan: ImportPlan }) {
  const styles = useStyles();
  return (
    <View style={styles.cards}>
      {previewCounts(plan).map(({ group, count, label }) => (
        <Touchable
          key={group}
          role="checkbox"
          aria-checked={group === only}
          aria-label={`${formatCount(count)} ${label}`}
          accessibilityHint="Lists only these"
          onPress={() => onToggle(group)}
          style={[styles.card, group === only && styles.chosen]}
        >
          <Label variant="hero" tone={count > 0 ? GROUP_TONES[group] : 'third'} figures>
            {formatCount(count)}
          </Label>
          <Label variant="small" tone="second">
            {label}
          </Label>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: GAPS.small },
  card: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    paddingHorizontal: GAPS.tight,
    paddingVertical: GAPS.medium,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: CORNERS.card,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.greenWash },
}));
