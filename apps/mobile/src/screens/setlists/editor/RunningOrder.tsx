import { GAPS } from '@downstage/core/design';
import type { RowOutline } from '@downstage/core/setlists';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { HERO_TILE } from '../../../components/ui';
import { OrderRow, type RowActions } from './OrderRow';

/** The list would otherwise fade a lifted row, and the rows beneath would show through its words. */
const LIFTED = { opacity: 1 };

interface RunningOrderProps {
  rows: RowOutline[];
  actions: RowActions;
  header: ReactElement;
  /** Told when the totals scroll out of sight, and when they come back. */
  onHeroGone: (isGone: boolean) => void;
}

export function RunningOrder({ rows, actions, header, onHeroGone }: RunningOrderProps) {
  // A drag that also answered to sideways moves would block the swipe that goes back.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-10, 10]), []);

  const isHeroGone = useSharedValue(false);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const isGone = contentOffset.y > HERO_TILE;
    if (isGone !== isHeroGone.get()) scheduleOnRN(onHeroGone, isGone);
    isHeroGone.set(isGone);
  });

  function drop({ from, to }: ReorderableListReorderEvent) {
    const row = rows[from];
    if (row) actions.move(row.itemId, to);
  }

  return (
    <ReorderableList
      data={rows}
      keyExtractor={({ itemId }) => itemId}
      renderItem={({ item, index }) => (
        <OrderRow {...item} index={index} isLast={index === rows.length - 1} actions={actions} />
      )}
      onReorder={drop}
      onScroll={onScroll}
      panGesture={panGesture}
      cellAnimations={LIFTED}
      shouldUpdateActiveItem
      ListHeaderComponent={header}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: GAPS.section } });
