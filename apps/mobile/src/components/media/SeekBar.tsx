import { usePlayback, type Player } from '@downstage/client/playback';
import { GAPS, TOUCH_TARGET } from '@downstage/core/design';
import { formatLength } from '@downstage/core/time';
import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme';
import { Label } from '../ui';

const SCREEN_READER_STEP_SEC = 10;
const STEPS = [{ name: 'increment' }, { name: 'decrement' }];
/** Any larger, and the two times would leave the slider no room. */
const TIME_SCALE = 1.3;

export function SeekBar({ player }: { player: Player }) {
  const palette = usePalette();
  const positionSec = usePlayback(player, (state) => Math.floor(state.positionSec));
  const durationSec = usePlayback(player, (state) => Math.round(state.durationSec));
  const [drag, setDrag] = useState<{ fromSec: number; toSec: number } | null>(null);
  const [elapsed, total] = [formatLength(drag?.toSec ?? positionSec), formatLength(durationSec)];

  const time = (text: string) => (
    <Label variant="small" tone="second" figures maxFontSizeMultiplier={TIME_SCALE}>
      {text}
    </Label>
  );

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Position in the track"
      aria-valuemin={0}
      aria-valuemax={durationSec}
      aria-valuenow={positionSec}
      aria-valuetext={`${elapsed} of ${total}`}
      accessibilityActions={STEPS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        player.seek(positionSec + (actionName === 'increment' ? 1 : -1) * SCREEN_READER_STEP_SEC)
      }
      style={styles.bar}
    >
      {time(elapsed)}
      <View aria-hidden style={styles.track}>
        <Slider
          testID="seek-track"
          tapToSeek
          disabled={durationSec === 0}
          // A new value would pull the thumb from under the finger.
          value={drag?.fromSec ?? positionSec}
          maximumValue={Math.max(1, durationSec)}
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.outline}
          thumbTintColor={palette.accent}
          style={styles.slider}
          onSlidingStart={(toSec) => setDrag({ fromSec: positionSec, toSec })}
          onValueChange={(toSec) => setDrag((current) => current && { ...current, toSec })}
          onSlidingComplete={(toSec) => {
            player.seek(toSec);
            setDrag(null);
          }}
        />
      </View>
      {time(total)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAPS.small },
  track: { flex: 1 },
  slider: { height: TOUCH_TARGET },
});
