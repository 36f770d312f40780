import { PALETTES, type Appearance, type Palette } from '@downstage/core/design';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

/** The app provides the system's appearance. Performance View overrides it with 'dark'. */
export const AppearanceContext = createContext<Appearance>('light');

export const usePalette = () => PALETTES[use(AppearanceContext)];

/** Makes a hook for a style sheet, built once for each appearance. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (palette: Palette) => Sheet,
) {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles(): Sheet {
    return sheets[use(AppearanceContext)];
  };
}

const TONES = {
  main: 'text',
  second: 'secondText',
  third: 'thirdText',
  green: 'greenText',
  red: 'redText',
  amber: 'amberText',
  onSolid: 'onSolid',
} as const;

/** A colour for text and icons. */
export type Tone = keyof typeof TONES;

export const useToneColor = (tone: Tone) => usePalette()[TONES[tone]];

/** On a tablet, pages stay this narrow so that a row's two ends can be read together. */
export const READING_WIDTH = 760;
