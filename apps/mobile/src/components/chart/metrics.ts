/** The height of a row of words or of chords. */
export const chartLineHeight = (fontSize: number) => fontSize * 1.25;

/** The widest page margins and a chorus's indent together. */
const MOST_INSET = 96;
/** In ems: wider than the average of a line in capitals. */
const WIDE_CHARACTER = 0.72;

/** How many characters are sure to fit a row, known before anything has been laid out. */
export const columnsSureToFit = (pageWidth: number, drawnFontSize: number) =>
  Math.max(pageWidth - MOST_INSET, pageWidth / 2) / (drawnFontSize * WIDE_CHARACTER);
