import { useSetting } from '@downstage/client/settings';
import { GAPS, TOUCH_TARGET } from '@downstage/core/design';
import type { Song } from '@downstage/core/records';
import { formatSpeed } from '@downstage/core/stage';
import { formatLength } from '@downstage/core/time';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';
import { Glyph, IconButton, Label, Touchable } from '../../../components/ui';
import { useStage, useStageState } from '../StageContext';

const PLAY_DISC = 56;

export function ScrollControls({ song, onEndWithMusic }: { song: Song; onEndWithMusic: () => void }) {
  const stage = useStage();
  const isScrolling = useStageState((state) => state.isScrolling);
  const defaultSpeed = useSetting('defaultScrollSpeed');
  return (
    <View style={styles.row}>
      <View accessible style={styles.side}>
        <Label testID="scroll-speed" variant="lead" figures>
          {formatSpeed(song.scrollSpeed ?? defaultSpeed)}
        </Label>
        <Label variant="small" tone="second" style={styles.centred}>
          lines/sec
        </Label>
      </View>
      <IconButton kind="filled" icon={Minus} label="Scroll slower" onPress={() => stage.stepSpeed(-1)} />
      <IconButton
        kind="solid"
        size={PLAY_DISC}
        icon={isScrolling ? Pause : Play}
        label={isScrolling ? 'Pause auto-scroll' : 'Start auto-scroll'}
        onPress={stage.toggleScrolling}
      />
      <IconButton kind="filled" icon={Plus} label="Scroll faster" onPress={() => stage.stepSpeed(1)} />
      {song.durationSec ? (
        <Touchable onPress={onEndWithMusic} style={styles.side}>
          <Glyph icon={Timer} tone="green" />
          <Label variant="small" tone="green" figures style={styles.centred}>
            {`End at ${formatLength(song.durationSec)}`}
          </Label>
        </Touchable>
      ) : (
        <View style={styles.side} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.small,
  },
  side: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  centred: { textAlign: 'center' },
});
