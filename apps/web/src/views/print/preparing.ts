import { useLayoutEffect } from 'react';
import { create } from 'zustand';

const useUnfinishedParts = create(() => ({ count: 0 }));
const countIn = (parts: number) => useUnfinishedParts.setState(({ count }) => ({ count: count + parts }));

export const useIsPreparing = () => useUnfinishedParts(({ count }) => count > 0);

/** Holds the Print button back while a part of the printout is still on its way. */
export function usePreparing(isPreparing: boolean) {
  useLayoutEffect(() => {
    if (!isPreparing) return;
    countIn(1);
    return () => countIn(-1);
  }, [isPreparing]);
}
