/** A chart as websites print it, with the chords on a line above the words. */
export const CHART_FROM_THE_WEB = `Verse 1:
G              C
Leave the gate unlatched for me
Em             D
I am only one hill away
G              C
Put the kettle on at three
Em        D         G
I have so much left to say`;
