import { CORNERS, GAPS, TOUCH_TARGET } from '@downstage/core/design';
import type { RowOutline } from '@downstage/core/setlists';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { AccessibilityInfo, View, type AccessibilityActionEvent } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { Glyph, IconButton, Touchable } from '../../../components/ui';
import { themedStyles } from '../../../theme';
import { BreakWords, SongWords } from './RowWords';
import { SetHeading } from './SetHeading';

export interface RowActions {
  open: (itemId: string) => void;
  move: (itemId: string, toIndex: number) => void;
  remove: (row: RowOutline) => void;
  fit: (setNumber: number) => void;
}

type OrderRowProps = RowOutline & { index: number; isLast: boolean; actions: RowActions };

const MOVE_UP = { name: 'up', label: 'Move up' };
const MOVE_DOWN = { name: 'down', label: 'Move down' };

/** Takes its labels as separate props, so that an edit redraws only the rows that it changed. */
export const OrderRow = memo(function OrderRow({ index, isLast, actions, ...row }: OrderRowProps) {
  const styles = useStyles();
  const drag = useReorderableDrag();
  const isLifted = useIsActive();
  const canRise = index > (row.type === 'break' ? 1 : 0);

  function moveByAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    actions.move(row.itemId, actionName === MOVE_UP.name ? index - 1 : index + 1);
    AccessibilityInfo.announceForAccessibility(`Moved ${actionName}`);
  }

  return (
    <View style={isLifted && styles.lifted}>
      <View style={[styles.row, row.type === 'break' && styles.break]} testID="order-row">
        <Touchable aria-hidden focusable={false} testID="drag-handle" style={styles.handle} onPressIn={drag}>
          <Glyph icon={GripVertical} tone="third" />
        </Touchable>
        <Touchable
          style={styles.main}
          accessibilityActions={[...(canRise ? [MOVE_UP] : []), ...(isLast ? [] : [MOVE_DOWN])]}
          onAccessibilityAction={moveByAction}
          onPress={() => actions.open(row.itemId)}
        >
          {row.type === 'song' ? <SongWords {...row} /> : <BreakWords {...row} />}
        </Touchable>
        <IconButton icon={X} label={`Remove ${row.title}`} tone="third" onPress={() => actions.remove(row)} />
      </View>
      {row.type === 'break' && row.nextSet && <SetHeading set={row.nextSet} onFit={actions.fit} />}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  lifted: { borderRadius: CORNERS.card, backgroundColor: palette.card, boxShadow: '0 6px 20px #00000033' },
  row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', marginHorizontal: GAPS.small },
  break: {
    minHeight: 48,
    marginVertical: GAPS.small,
    borderRadius: CORNERS.field,
    backgroundColor: palette.quietFill,
  },
  handle: { width: TOUCH_TARGET, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  main: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.small,
    paddingVertical: 6,
  },
}));
