import type { PedalAction, PedalKey } from './pedalMap';

export const PEDAL_KEY_NAMES: Record<PedalKey, string> = {
  ArrowLeft: 'Left arrow',
  ArrowRight: 'Right arrow',
  ArrowUp: 'Up arrow',
  ArrowDown: 'Down arrow',
  PageUp: 'Page Up',
  PageDown: 'Page Down',
  Space: 'Space',
  Enter: 'Enter',
};

export const PEDAL_ACTION_LABELS: Record<PedalAction, { name: string; hint: string }> = {
  nextSong: { name: 'Next song', hint: 'Goes straight to the next song, after any PDF pages.' },
  previousSong: { name: 'Previous song', hint: 'Goes straight to the song before, after any PDF pages.' },
  pageDown: { name: 'Page down', hint: 'Moves down most of a screen, then on to the next song.' },
  pageUp: { name: 'Page up', hint: 'Moves up most of a screen, then back to the song before.' },
  toggleScroll: { name: 'Auto-scroll', hint: 'Starts and pauses auto-scroll.' },
};
