// Sentences that the phone and the website both show.

export const EMPTY_STATES = {
  library: {
    title: 'No songs yet',
    message: 'Type your first song, or bring in your chord charts, a spreadsheet or PDFs.',
  },
  search: { title: 'No songs match', message: 'Try fewer words, or a line that you remember.' },
  lyrics: { title: 'No lyrics yet', message: 'Type or paste the words, or attach a PDF.' },
  setlists: {
    title: 'Create your first setlist',
    message: 'Put your songs in order, add breaks, and see how long the show runs.',
  },
  runningOrder: {
    title: 'Nothing to play yet',
    message: 'Add songs from your library, then drag them into order.',
  },
  deleted: {
    title: 'Nothing deleted',
    message: 'Songs and setlists that you delete wait here, in case you want them back.',
  },
};

export const HINTS = {
  lyrics: 'Put each [G]chord in brackets, just be[C]fore its syllable.',
  convertPaste: 'These chords sit above the words. Convert them so they can be transposed?',
  setlistNotes: 'Load-in, parking, who to ask for',
  breakLabel: 'Optional, such as Interval',
  timing: 'Fill in any of these to see when each song starts and whether each set fits its slot.',
  missingLengths:
    'A length is saved with its song, so it counts in every setlist. Skip any that you don’t know.',
  noFit:
    'No change of one or two songs gets closer. Fit chooses from songs that have a length and are not in this setlist yet.',
  signInAgain: 'You were signed out. Your songs are still here, and will sync once you sign in.',
  changePassword: 'Your other devices will be signed out, and keep their songs.',
};
