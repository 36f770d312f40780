/** 10,000 */
export const formatCount = (count: number) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 song", "1,200 songs" */
export const countOf = (count: number, singular: string, plural = `${singular}s`) =>
  `${formatCount(count)} ${count === 1 ? singular : plural}`;

export const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Left-to-right marks stop a Hebrew or Arabic name from turning the "96 BPM" beside it into "BPM 96". */
const fenced = (part: string) => (RIGHT_TO_LEFT.test(part) ? `\u200e${part}\u200e` : part);

/** "The Ferrymen · 96 BPM", leaving out what is absent. */
export const dotted = (...parts: (string | null | undefined | false)[]) =>
  parts.flatMap((part) => (part ? fenced(part) : [])).join(' · ');
