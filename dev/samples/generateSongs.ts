import type { SongPlan } from './library';

const words = (text: string) => text.split(/,\s+/);

const QUALITIES =
  words(`amber, broken, quiet, restless, silver, hollow, northern, borrowed, crooked, golden, distant,
  paper, winter, easy, salt, midnight, open, faded, little, iron, wild, slow, blue, early, last`);
const THINGS =
  words(`river, lantern, highway, orchard, window, harbour, letter, engine, sparrow, mountain, kitchen,
  station, promise, garden, ferry, shadow, morning, fiddle, valley, candle, meadow, thunder, café, mañana, fjörd`);
const DEEDS = words(`carry, follow, remember, dream about, wait beside, sing about, run toward, leave behind,
  hold on to, look for, wander past, come home to`);
const WHO = words(`I, You, We, They, I still, We will, You never, And I, So we, Tonight we`);
const WHEN =
  words(`again, till dawn, in the rain, all night long, for a while, on my own, when the day is done,
  like we used to, one more time, before the snow comes down`);
const BANDS = words(`The, The Old, Saint, Young, Los, Über`);

/** Each key's chords, the home chord first. */
const KEYS = [
  'C F G Am Dm Em G/B Fmaj7',
  'G C D Em Am D/F# Cadd9 Dsus4',
  'D G A Bm Em A7 D/F# Gmaj7',
  'A D E F#m Bm E7 A/C# Dsus2',
  'E A B C#m F#m B7 E/G# Aadd9',
  'F Bb C Dm Gm C7 F/A Bbmaj7',
  'Bb Eb F Gm Cm F7 Bb/D Cm7',
  'Eb Ab Bb Cm Fm Bb7 Eb/G Abmaj7',
  'Am F C G Dm E7 Am7 Bm7b5',
  'Em C G D Am B7 Em7 D/F#',
  'Dm Bb F C Gm A7 Dm7 C/E',
  'F#m D A E Bm C#7 F#m7 E/G#',
].map((chords) => chords.split(' '));

const capitalised = (text: string) => text.replace(/(^| )./g, (letter) => letter.toUpperCase());

/** Park and Miller's generator: the same seed gives the same numbers everywhere. */
function dice(seed: number) {
  let state = (seed % 2_147_483_646) + 1;
  const between = (min: number, max: number) => {
    state = (state * 48_271) % 2_147_483_647;
    return min + (state % (max - min + 1));
  };
  return {
    between,
    chance: (percent: number) => between(1, 100) <= percent,
    oneOf: <Item>(items: Item[]) => items[between(0, items.length - 1)] as Item,
  };
}

function writeLyrics({ between, chance, oneOf }: ReturnType<typeof dice>, chords: string[]) {
  function withChord(word: string) {
    if (chords.length === 0 || !chance(28)) return word;
    const at = word.length > 5 && chance(30) ? 3 : 0;
    return `${word.slice(0, at)}[${oneOf(chords)}]${word.slice(at)}`;
  }
  function line() {
    const thing = chance(50) ? `${oneOf(QUALITIES)} ${oneOf(THINGS)}` : oneOf(THINGS);
    const sung = `${oneOf(WHO)} ${oneOf(DEEDS)} the ${thing}${chance(50) ? ` ${oneOf(WHEN)}` : ''}`;
    return sung.split(' ').map(withChord).join(' ');
  }
  const stanza = () => Array.from({ length: 2 * between(2, 3) }, line).join('\n');

  const parts = [stanza(), `{start_of_chorus}\n${stanza()}\n{end_of_chorus}`];
  if (chords.length > 0 && chance(40)) parts.unshift(`{comment: Intro}\n[${chords.slice(0, 4).join('] [')}]`);
  for (let verse = 2, last = between(2, 5); verse <= last; verse++)
    parts.push(`Verse ${verse}:\n${stanza()}`);
  if (chance(45)) parts.push(`{start_of_bridge}\n${stanza()}\n{end_of_bridge}`);
  return [...parts, '{chorus}'].join('\n\n');
}

/** Any number of varied songs, each with its own title. A longer run of one seed starts with the shorter. */
export function generateSongs(count: number, seed = 1): SongPlan[] {
  const roll = dice(seed);
  const { between, chance, oneOf } = roll;
  const uses = new Map<string, number>();

  return Array.from({ length: count }, () => {
    const thing = `${oneOf(QUALITIES)} ${oneOf(THINGS)}`;
    const name = capitalised(oneOf([thing, `${oneOf(DEEDS)} the ${thing}`, `${thing} ${oneOf(WHEN)}`]));
    const use = (uses.get(name) ?? 0) + 1;
    uses.set(name, use);
    const chords = chance(90) ? oneOf(KEYS) : [];
    return {
      title: use === 1 ? name : `${name} No. ${use}`,
      artist: chance(90) ? capitalised(`${oneOf(BANDS)} ${oneOf(THINGS)}s`) : null,
      key: chords[0] ?? null,
      tempoBpm: chance(70) ? between(56, 176) : null,
      durationSec: chance(85) ? between(110, 400) : null,
      notes: chance(15) ? `Hold the last chord for ${between(2, 8)} bars.` : '',
      lyrics: writeLyrics(roll, chords),
    };
  });
}
