import type { Stage, StageState } from '@downstage/client/stage';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const StageContext = createContext<Stage | null>(null);

export function useStage(): Stage {
  const stage = use(StageContext);
  if (!stage) throw new Error('useStage needs a StageContext above it.');
  return stage;
}

/** The selector must return a value that is already in the state, or a primitive. */
export function useStageState<Selected>(select: (state: StageState) => Selected): Selected {
  return useStore(useStage().store, select);
}
