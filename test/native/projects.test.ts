// No compiler checks the native projects here, so this holds the values that they repeat to their source.
import { LOGO, PALETTES } from '@downstage/core/design';
import { PEDAL_KEYS } from '@downstage/core/pedal';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';

const APP = path.resolve(import.meta.dirname, '../../apps/mobile');
const ANDROID_MAIN = 'android/app/src/main';

const findAll = (file, pattern) =>
  [...readFileSync(path.join(APP, file), 'utf8').matchAll(pattern)].map((match) => match[1]);

test("iOS forwards core's pedal keys, by core's names", () => {
  expect(findAll('ios/Downstage/PedalWindow.swift', /: "(\w+)",$/gm)).toEqual(PEDAL_KEYS);
});

test("Android forwards core's pedal keys", () => {
  const constants = PEDAL_KEYS.map((key) =>
    key.replace('Arrow', 'DPAD_').replace('Page', 'PAGE_').toUpperCase(),
  );
  expect(findAll(`${ANDROID_MAIN}/java/com/downstage/app/MainActivity.kt`, /KEYCODE_(\w+)/g)).toEqual(
    constants,
  );
});

test.each(['android/settings.gradle', 'android/app/build.gradle'])(
  '%s finds the installed packages',
  (file) => {
    const folders = findAll(file, /["'](\.\.[^"']*node_modules[^"']*)/g);
    expect(folders).not.toEqual([]);
    expect(folders.filter((folder) => !existsSync(path.join(APP, path.dirname(file), folder)))).toEqual([]);
  },
);

test('the launch screens have the colour of the first screen, in light and dark', () => {
  const canvases = [PALETTES.light.canvas, PALETTES.dark.canvas];
  const onAndroid = ['values', 'values-night'].flatMap((folder) =>
    findAll(`${ANDROID_MAIN}/res/${folder}/colors.xml`, /"canvas">(#\w+)/g),
  );
  const onIos = findAll('ios/Downstage/Images.xcassets/Canvas.colorset/Contents.json', /"0x(\w\w)"/g);
  expect(onAndroid).toEqual(canvases);
  expect(onIos.join('').toLowerCase()).toBe(canvases.join('').replaceAll('#', ''));
});

test("Android draws the app's own mark", () => {
  const paths = findAll(`${ANDROID_MAIN}/res/drawable/logo.xml`, /pathData="([^"]+)"/g);
  expect(paths.slice(1)).toEqual([LOGO.letter, LOGO.lines]);
});
