import {
  CORNERS,
  DESK_TEXT,
  GAPS,
  OPACITY,
  PALETTES,
  TOUCH_TARGET,
  type Palette,
} from '@downstage/core/design';
import { useAppearance } from './appearance';
import { LOGO_URL } from './logo';

const { style } = document.documentElement;

const declare = (name: string, value: string) =>
  style.setProperty(`--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`, value);

function declareScale(prefix: string, scale: Record<string, number>, unit = 'px') {
  for (const [name, value] of Object.entries(scale)) declare(`${prefix}-${name}`, value + unit);
}

function showAppearance() {
  const { choice } = useAppearance.getState();
  style.colorScheme = choice === 'system' ? 'light dark' : choice;
}

/** Turns core's design values into the variables that the stylesheets use: `greenText` is `--green-text`. */
export function applyTheme() {
  for (const name of Object.keys(PALETTES.light) as (keyof Palette)[]) {
    declare(name, `light-dark(${PALETTES.light[name]}, ${PALETTES.dark[name]})`);
  }
  declareScale('corner', CORNERS);
  declareScale('gap', GAPS);
  declareScale('size', { ...DESK_TEXT, touch: TOUCH_TARGET });
  declareScale('opacity', OPACITY, '');
  document.querySelector('link[rel=icon]')?.setAttribute('href', LOGO_URL);
  showAppearance();
  useAppearance.subscribe(showAppearance);
}
