import type { StageState } from '@downstage/client/stage';
import { startTransition, useEffect, useState } from 'react';
import { useStage } from './StageContext';

const REST_MS = 100;

/** Part of the stage a moment after it changed, so that what follows it cannot delay the frame that answers the pedal. */
export function useRested<Value>(select: (state: StageState) => Value): Value {
  const { store } = useStage();
  const [rested, setRested] = useState(() => select(store.getState()));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe((state, before) => {
      if (select(state) === select(before)) return;
      clearTimeout(timer);
      timer = setTimeout(() => startTransition(() => setRested(select(state))), REST_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, select]);
  return rested;
}
