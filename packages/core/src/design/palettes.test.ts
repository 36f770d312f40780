import { describe, expect, it } from 'vitest';
import { PALETTES } from '.';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function luminance(rgb) {
  const [red, green, blue] = rgb.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(ink, ground, wash = '#00000000') {
  const tint = channels(wash);
  const behind = channels(ground).map((value, index) => value * (1 - tint[3]) + tint[index] * tint[3]);
  const [darker, lighter] = [luminance(channels(ink)), luminance(behind)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_, palette) => {
  it.each(['text', 'secondText', 'thirdText', 'greenText', 'redText', 'amberText'])(
    'keeps %s readable on every ground',
    (ink) => {
      for (const ground of ['canvas', 'panel', 'card', 'quietFill', 'strongFill']) {
        expect(contrast(palette[ink], palette[ground]), ground).toBeGreaterThanOrEqual(4.5);
      }
    },
  );

  it.each(['green', 'red', 'amber'])('keeps %s text readable on its wash', (colour) => {
    expect(
      contrast(palette[`${colour}Text`], palette.canvas, palette[`${colour}Wash`]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it('keeps solid buttons readable and field edges visible', () => {
    expect(contrast(palette.onSolid, palette.solid)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(palette.onSolid, palette.solidRed)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(palette.outline, palette.card)).toBeGreaterThanOrEqual(3);
  });
});
