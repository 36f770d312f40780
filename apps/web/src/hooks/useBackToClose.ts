import { useEffect, useEffectEvent } from 'react';
import { NavigationType, useBlocker, type BlockerFunction } from 'react-router';

const isBackOrForward: BlockerFunction = ({ historyAction }) => historyAction === NavigationType.Pop;

/** For a dialog with a form: Back closes it as Escape does, rather than leaving the page with what was typed. */
export function useBackToClose(close: () => unknown) {
  const blocker = useBlocker(isBackOrForward);
  const askToClose = useEffectEvent(close);
  useEffect(() => {
    if (blocker.state !== 'blocked') return;
    blocker.reset();
    askToClose();
  }, [blocker]);
}
