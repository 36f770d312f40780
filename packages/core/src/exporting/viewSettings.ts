import type { ViewSettings } from '../importing/types';
import { KIND_RULES } from '../records/kinds';

const FIELDS = ['transpose', 'pickedKey', 'capo', 'zoomScale', 'scrollSpeed'] as const;

/** How a song is viewed, where that differs from a new song. */
export const changedViewSettings = (song: ViewSettings): Partial<ViewSettings> =>
  Object.fromEntries(
    FIELDS.filter((field) => song[field] !== KIND_RULES.songs.blank[field]).map((field) => [
      field,
      song[field],
    ]),
  );
