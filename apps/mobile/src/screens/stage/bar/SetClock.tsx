import { useClient } from '@downstage/client';
import { GAPS, TOUCH_TARGET } from '@downstage/core/design';
import { readClock } from '@downstage/core/stage';
import { useEffect, useReducer } from 'react';
import { StyleSheet } from 'react-native';
import { Label, Touchable } from '../../../components/ui';
import { useStage } from '../StageContext';

/** The time into the set, and how far ahead or behind it is. */
export function SetClock() {
  const { library, questions } = useClient();
  const stage = useStage();
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, []);

  async function offerRestart() {
    const restarts = await questions.ask({
      title: 'Restart the clock?',
      message: 'It will count from this moment, as if you were starting here on time.',
      answers: [{ label: 'Restart', value: true }],
    });
    if (restarts) stage.restartClock();
    tick();
  }

  // A change of song shows at the next tick, so that the pedal's frame has less to draw.
  const reading = readClock(stage.store.getState(), library.now());
  if (!reading) return null;
  return (
    <Touchable
      testID="set-clock"
      accessibilityHint="Restarts the clock"
      onPress={() => void offerRestart()}
      style={styles.clock}
    >
      <Label variant="label" tone="second" figures>
        {reading.time}
      </Label>
      {reading.pace !== null && (
        <Label variant="label" tone={reading.isLate ? 'amber' : 'green'} figures>
          {reading.pace}
        </Label>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  clock: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: GAPS.medium,
  },
});
