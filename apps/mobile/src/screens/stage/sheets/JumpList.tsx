import { GAPS } from '@downstage/core/design';
import { durationLabel } from '@downstage/core/songs';
import { pageCues, pageTitle, type StagePage } from '@downstage/core/stage';
import { useRef } from 'react';
import { FlatList, View } from 'react-native';
import { useSongRowHeight } from '../../../components/songs/SongRow';
import { Label, Touchable } from '../../../components/ui';
import { themedStyles } from '../../../theme';
import { PageTile } from '../pages/PageTile';
import { useStage, useStageState } from '../StageContext';

function JumpRow({ page, isCurrent, onPress }: { page: StagePage; isCurrent: boolean; onPress: () => void }) {
  const styles = useStyles();
  const cues = pageCues(page);
  return (
    <Touchable
      testID="jump-row"
      onPress={onPress}
      style={[styles.row, isCurrent && styles.current, { height: useSongRowHeight() }]}
    >
      <Label variant="label" tone="third" figures style={styles.number}>
        {page.type === 'song' && page.listed?.numberInSet}
      </Label>
      <PageTile page={page} size={44} />
      <View style={styles.words}>
        <Label
          variant="lead"
          tone={page.type === 'song' ? 'main' : 'second'}
          numberOfLines={1}
          style={styles.start}
        >
          {pageTitle(page)}
        </Label>
        {cues !== '' && (
          <Label variant="small" tone="second" numberOfLines={1}>
            {cues}
          </Label>
        )}
      </View>
      <Label variant={isCurrent ? 'label' : 'hint'} tone={isCurrent ? 'green' : 'third'} figures>
        {isCurrent ? 'Now' : page.type === 'song' && durationLabel(page.song)}
      </Label>
    </Touchable>
  );
}

/** The running order, opened at the song before the one being played. */
export function JumpList({ onPicked }: { onPicked: () => void }) {
  const stage = useStage();
  const pages = useStageState((state) => state.pages);
  const current = useStageState((state) => state.index);
  const rowHeight = useSongRowHeight();
  const list = useRef<FlatList<StagePage>>(null);

  function jumpTo(index: number) {
    stage.jumpTo(index);
    onPicked();
  }

  return (
    <FlatList
      ref={list}
      data={pages}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <JumpRow page={item} isCurrent={index === current} onPress={() => jumpTo(index)} />
      )}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
      // `initialScrollIndex` leaves the earlier rows blank in a list that is too short to scroll.
      onLayout={() =>
        list.current?.scrollToOffset({ offset: Math.max(0, current - 1) * rowHeight, animated: false })
      }
      keyboardShouldPersistTaps="handled"
    />
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.medium,
    paddingLeft: GAPS.medium,
    paddingRight: GAPS.page,
  },
  current: { backgroundColor: palette.quietFill },
  number: { minWidth: GAPS.page, textAlign: 'right' },
  words: { flex: 1, gap: GAPS.hair },
  start: { textAlign: 'left' },
}));
