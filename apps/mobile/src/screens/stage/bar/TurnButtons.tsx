import { GAPS } from '@downstage/core/design';
import { PEDAL_MOVES } from '@downstage/core/stage';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui';
import { useStage } from '../StageContext';

/** The two pedals, for a finger. A break and a PDF have these in place of auto-scroll. */
export function TurnButtons() {
  const stage = useStage();
  return (
    <View style={styles.row}>
      <Button label="Previous" onPress={() => stage.move(PEDAL_MOVES.previousSong)} style={styles.half} />
      <Button
        label="Next"
        kind="solid"
        onPress={() => stage.move(PEDAL_MOVES.nextSong)}
        style={styles.half}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAPS.small, paddingBottom: GAPS.tight },
  half: { flex: 1 },
});
