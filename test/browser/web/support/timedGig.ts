import { SAMPLE_GIG } from '../../support';

const [gig, ...others] = SAMPLE_GIG.setlists;

function withTouches(item, index) {
  if (typeof item !== 'string') return { ...item, breakSec: 15 * 60 };
  if (index === 1) return { song: item, note: 'Drums start' };
  return index === 3 ? { song: item, transpose: 2 } : item;
}

/** The sample gig with a start time, targets, a note and a song in a key of its own. */
export const TIMED_GIG = {
  songs: SAMPLE_GIG.songs,
  setlists: [
    { ...gig, startTime: '20:00', gapSec: 30, setTargetSec: 30 * 60, items: gig.items.map(withTouches) },
    ...others,
  ],
};
