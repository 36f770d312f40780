const light = {
  canvas: '#f3f3ef',
  panel: '#fbfbf8',
  card: '#ffffff',
  quietFill: '#ebebe4',
  strongFill: '#e0e0d6',
  line: '#e3e3d9',
  /** The edge of a field or an outlined button. */
  outline: '#8a8f87',
  text: '#161a16',
  secondText: '#50564f',
  thirdText: '#5e625d',
  greenText: '#0b6e3b',
  redText: '#b02f2f',
  amberText: '#855506',
  accent: '#17a34a',
  solid: '#0d7a42',
  solidRed: '#ba3535',
  onSolid: '#ffffff',
  greenWash: '#17a34a26',
  redWash: '#ef44441a',
  amberWash: '#f59e0b24',
  backdrop: '#00000073',
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  canvas: '#0b0f0d',
  panel: '#0d100e',
  card: '#121815',
  quietFill: '#19211d',
  strongFill: '#222c27',
  line: '#26312c',
  outline: '#5c6b63',
  text: '#f1f5f2',
  secondText: '#a7b3ae',
  thirdText: '#8f9a93',
  greenText: '#6fe7ac',
  redText: '#f67878',
  amberText: '#fbbf24',
  backdrop: '#000000a6',
};

/** Performance View always uses the dark one. */
export const PALETTES = { light, dark };
export type Appearance = keyof typeof PALETTES;
