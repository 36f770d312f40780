import type { Layout } from './Sheet';

const sized = (typeSizes: number[], columns?: number): Layout[] =>
  typeSizes.map((typeSize) => ({ typeSize, columns }));

export const FLOOR_LAYOUTS = sized([7, 6.5, 6, 5.6, 5.2, 4.8, 4.4, 4, 3.7, 3.4, 3.1, 2.8, 2.5, 2.2]);

const ONE_COLUMN = sized([2.8, 2.5, 2.3, 2.15, 2]);
/** What cannot be kept to one page runs over at a size that is easy to read. */
const RUNNING_OVER = sized([2.3]);

export const CONTENTS_LAYOUTS = [...ONE_COLUMN, ...RUNNING_OVER];
export const CHART_LAYOUTS = [...ONE_COLUMN, ...sized([1.85], 2), ...RUNNING_OVER];
