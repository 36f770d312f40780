import { useClient } from '@downstage/client';
import { confirmAndDelete } from '@downstage/client/library';
import { GAPS } from '@downstage/core/design';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SongRow } from '../../components/songs/SongRow';
import { Glyph, Label } from '../../components/ui';
import { useStackNavigation } from '../../navigation/routes';
import { themedStyles } from '../../theme';

const DELETE_WIDTH = 112;
const DELETE_ACTION = [{ name: 'delete', label: 'Delete' }];

/** A song that opens on a tap, and asks to be deleted on a swipe to the left. */
export const LibraryRow = memo(function LibraryRow({
  songId,
  lyricQuery,
}: {
  songId: string;
  lyricQuery: string | null;
}) {
  const styles = useStyles();
  const client = useClient();
  const navigation = useStackNavigation();
  const [swiped, setSwiped] = useState(false);
  const isTap = useRef(true);
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  // The list reuses a row for other songs, and the gesture stays.
  const shownId = useRef(songId);
  useEffect(() => {
    shownId.current = songId;
  }, [songId]);

  const swipe = useMemo(() => {
    function begin() {
      isTap.current = false;
      setSwiped(true);
    }
    async function release(isFarEnough: boolean) {
      const isDeleted = isFarEnough && (await confirmAndDelete(client, 'songs', [shownId.current]));
      offset.set(withTiming(0, { duration: isDeleted ? 0 : 160 }, () => scheduleOnRN(setSwiped, false)));
    }
    return Gesture.Pan()
      .activeOffsetX(-16)
      .failOffsetY([-12, 12])
      .onStart(() => scheduleOnRN(begin))
      .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
      .onEnd((_, completed) => {
        const isFarEnough = completed && offset.get() < -DELETE_WIDTH * 0.7;
        if (isFarEnough) offset.set(withTiming(-DELETE_WIDTH, { duration: 120 }));
        scheduleOnRN(release, isFarEnough);
      });
  }, [client, offset]);

  return (
    <View>
      {swiped && (
        <View style={styles.beneath} aria-hidden>
          <Glyph icon={Trash} tone="onSolid" />
          <Label variant="label" tone="onSolid">
            Delete
          </Label>
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.face, slide]}>
          <SongRow
            songId={songId}
            lyricQuery={lyricQuery}
            onPressIn={() => (isTap.current = !swiped)}
            onPress={() => isTap.current && navigation.navigate('SongDetail', { songId })}
            accessibilityActions={DELETE_ACTION}
            onAccessibilityAction={() => void confirmAndDelete(client, 'songs', [songId])}
          />
        </Animated.View>
      </GestureDetector>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  face: { backgroundColor: palette.canvas },
  beneath: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: GAPS.small,
    paddingHorizontal: GAPS.page,
    backgroundColor: palette.solidRed,
  },
}));
