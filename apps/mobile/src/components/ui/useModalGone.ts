import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

/** iOS reports no dismissal for a modal that it never got to present. */
const LONGEST_DISMISSAL_MS = 400;

/** Modal props that call `onGone` once the system has taken the modal down, which on iOS is after it hides. */
export function useModalGone(onGone: () => void) {
  const waiting = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(waiting.current), []);

  function stopWaiting() {
    if (waiting.current === undefined) return;
    clearTimeout(waiting.current);
    waiting.current = undefined;
    onGone();
  }

  if (Platform.OS !== 'ios') return { onModalHide: onGone };
  return {
    onModalHide: () => (waiting.current = setTimeout(stopWaiting, LONGEST_DISMISSAL_MS)),
    onDismiss: stopWaiting,
  };
}
