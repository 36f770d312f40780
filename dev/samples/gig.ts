import { localDay } from '@downstage/core/time';
import type { LibraryPlan } from './library';
import { FIRST_SET } from './songs/firstSet';
import { SECOND_SET } from './songs/secondSet';

const DAY_MS = 86_400_000;

/** Paths in the sample Dropbox folder. The MP3 lasts 20 seconds, and the PDF has three pages. */
export const SAMPLE_PATHS = {
  mp3: '/Backing tracks/Harbour Lights Are Low.mp3',
  pdf: '/Sheet music/Kitchen Waltz.pdf',
};

const titles = (songs: { title: string }[]) => songs.map(({ title }) => title);

/** Twelve charts and a lead sheet, a two-set gig next week, and one from last month. */
export function sampleGig<File>({ mp3, pdf }: { mp3?: File; pdf?: File }): Required<LibraryPlan<File>> {
  const charts = [...FIRST_SET, ...SECOND_SET];
  return {
    songs: [
      ...charts.map((song, index) => (index === 0 ? { ...song, mp3 } : song)),
      { title: 'Kitchen Waltz', artist: 'Soundcheck Trio', key: 'D', durationSec: 180, pdf },
    ],
    setlists: [
      {
        name: 'Boathouse Folk Night',
        venue: 'The Boathouse',
        gigDate: localDay(Date.now() + 7 * DAY_MS),
        items: [...titles(FIRST_SET), { break: 'Interval' }, 'Kitchen Waltz', ...titles(SECOND_SET)],
      },
      {
        name: 'Winter Market',
        venue: 'Corn Exchange',
        gigDate: localDay(Date.now() - 30 * DAY_MS),
        items: titles(charts.filter((_, index) => index % 3 === 1)),
      },
    ],
  };
}
