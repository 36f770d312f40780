export const CORNERS = { tag: 6, tile: 8, field: 10, card: 14, sheet: 20, pill: 999 } as const;

export const GAPS = {
  hair: 2,
  tight: 4,
  small: 8,
  medium: 12,
  large: 16,
  page: 20,
  section: 24,
  wide: 32,
} as const;

export const PHONE_TEXT = {
  tiny: 11,
  small: 12,
  label: 13,
  body: 15,
  lead: 17,
  hero: 20,
  page: 28,
  poster: 34,
} as const;

export const DESK_TEXT = {
  small: 12,
  label: 13,
  body: 14,
  lead: 16,
  section: 18,
  hero: 24,
  page: 32,
} as const;

export const OPACITY = { pressed: 0.72, disabled: 0.42 } as const;

/** The smallest side of anything that a thumb must hit. */
export const TOUCH_TARGET = 44;
