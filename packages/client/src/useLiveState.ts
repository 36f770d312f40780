import { createContext, use, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

/** True for screens that are mounted but covered. They catch up when it turns false. */
export const RestingContext = createContext(false);

const ignoreChanges = () => () => undefined;

/** Follows a store, except while resting. The selector must return a stable value. */
export function useLiveState<State, Selected>(store: StoreApi<State>, select: (state: State) => Selected) {
  return useSyncExternalStore(use(RestingContext) ? ignoreChanges : store.subscribe, () =>
    select(store.getState()),
  );
}
