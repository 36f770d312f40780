import { useEffect, useEffectEvent } from 'react';

export const shortcutLabel = (letter: string) =>
  /Mac|iPad|iPhone/.test(navigator.userAgent) ? `⌘${letter}` : `Ctrl ${letter}`;

/** Ctrl or Cmd with a capital letter, in place of what the browser would do. It rests while a dialog is open. */
export function useShortcut(letter: string, run: () => void, { whileTyping = true } = {}) {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const isChord = (event.ctrlKey || event.metaKey) && !event.altKey && !event.shiftKey;
    if (!isChord || event.key.toUpperCase() !== letter) return;
    if (!whileTyping && document.activeElement?.matches(':read-write')) return;
    event.preventDefault();
    if (!document.querySelector('dialog[open]')) run();
  });
  useEffect(() => {
    addEventListener('keydown', onKey);
    return () => removeEventListener('keydown', onKey);
  }, []);
}
