const song = (title: string, durationSec: number | null) => ({
  title,
  durationSec,
  key: 'G',
  lyrics: `[G]Words of [C]${title}`,
});

/** Three of its five songs are in the setlist. */
export const SMALL_GIG = {
  songs: [
    song('Anchor', 180),
    song('Ballast', 270),
    song('Compass', null),
    song('Davit', 120),
    song('Ensign', 400),
  ],
  setlists: [{ name: 'Friday Gig', venue: 'The Quay', items: ['Anchor', 'Ballast', 'Compass'] }],
};
