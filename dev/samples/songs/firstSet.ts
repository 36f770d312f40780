import type { SongPlan } from '../library';

export const FIRST_SET: SongPlan[] = [
  {
    title: 'Harbour Lights Are Low',
    artist: 'The House Band',
    key: 'G',
    tempoBpm: 96,
    durationSec: 222,
    notes: 'Fiddle takes the intro. Slow down on the last line.',
    lyrics: `{comment: Intro}
[G] [D/F#] [Em] [C]

Verse 1:
The [G]nets are on the [D/F#]railing and the [Em]gulls have gone to [C]bed
The [G]last boat in is [D/F#]coughing round the [C]head
I [G]counted every [D/F#]window from the [Em]chapel to the [C]quay
And [Am]one of them is [D]burning there for [G]me

{start_of_chorus}
[C]Harbour lights are [G]low tonight, [D]easy on the [Em]tide
[C]Bring her in and [G]tie her up a[Am]long the sheltered [D]side
[C]All the miles I [G]went to find a [B7]better place to [Em]go
And [C]here I am, where [D]harbour lights are [G]low
{end_of_chorus}

Verse 2:
There's [G]salt in all my [D/F#]pockets and there's [Em]diesel in my [C]hair
A [G]letter that I [D/F#]never sent some[C]where
I [G]had a speech all [D/F#]ready, but I [Em]lost it in the [C]spray
So [Am]put the kettle [D]on and let me [G]stay

{chorus}

{start_of_bridge}
[Em]Let the weather [Bm]have the open [C]water for a [G]while
[Am]I have only [G/B]got to walk a [C]quarter of a [Dsus4]mile [D]
{end_of_bridge}

{chorus}`,
  },
  {
    title: 'Tin Roof Rain',
    artist: 'The House Band',
    key: 'D',
    tempoBpm: 118,
    durationSec: 195,
    lyrics: `Verse 1:
[D]Bucket in the hallway, [G]saucepan on the [D]stair
Every drop a different note and [A]music everywhere
[D]Landlord says he's coming, he's been [G]saying so since [Em]May
We [D]learned to dance a[A]round it any[D]way

{start_of_chorus}
[G]Tin roof rain, [D]tin roof rain
[Bm]Best old drummer that I [A]never paid
[G]Count us in and [D]go a[Bm]gain
[Em]Play all [A7]night, tin roof [D]rain
{end_of_chorus}

Verse 2:
[D]Power's out by seven, there's a [G]candle in a [D]jar
Five good strings between us on a [A]secondhand guitar
[D]One day we'll have shingles and a [G]ceiling dry and [Em]white
And [D]neither one of [A]us will sleep at [D]night

{chorus}`,
  },
  {
    title: 'Last Bus to Anywhere',
    artist: 'Soundcheck Trio',
    key: 'Am',
    tempoBpm: 104,
    durationSec: 248,
    lyrics: `{start_of_tab: Riff}
e|-----0-------0---|-----0-------3---|
B|---1---1---1---1-|---1---1---0---0-|
G|-2-------2-------|-0-------0-------|
{end_of_tab}

Verse 1:
[Am]Quarter past eleven and the [F]shutters coming down
[C]Nobody but pigeons in the [G]middle of the town
[Am]Got a coat, a sandwich and ex[F]actly half the fare
[Dm]Driver, is there room on the [E7]last bus to anywhere

{start_of_chorus}
[F]Wipe a little [G]circle on the [C]win[G/B]dow [Am]pane
[F]Watch the street I [G]grew up on go [Am]under in the rain
[F]Don't call out the [G]stops, I'll [C]know it [G/B]when I'm [Am]there
[Dm]Riding on the [E7]last bus to [Am]anywhere
{end_of_chorus}

Verse 2:
[Am]Nurse asleep beside me with her [F]shoes upon her knees
[C]Moon is running with us on the [G]far side of the trees
[Am]Everything I worried over's [F]thinning into air
[Dm]Funny how it's warm on the [E7]last bus to anywhere

{chorus}`,
  },
  {
    title: 'Café at Closing Time',
    artist: 'Soundcheck Trio',
    key: 'F',
    tempoBpm: 72,
    durationSec: 264,
    notes: 'Brushes only.',
    lyrics: `Verse 1:
[Fmaj7]Chairs upon the [Dm7]tables, [Gm7]sugar on the [C7]floor
[Am7]Someone's turned the [D7]sign around that's [Gm7]hanging on the [C7]door
[Fmaj7]You've been stirring [F7]nothing for an [Bbmaj7]hour with that [Bbm6]spoon
[Am7]Neither of us [Dm7]wants to say it's [Gm7]late, or [C7]it's too [F]soon

{start_of_chorus}
So [Bbmaj7]let him count the [C7]takings, let him [Am7]whistle, let him [Dm7]sweep
There's a [Gm7]mouthful in the [C7]cup yet, and the [Fmaj7]morning's going to [F7]keep
If [Bbmaj7]staying where you're [Bbm6]happy ever [Am7]gets to be a [D7]crime
They'll [Gm7]find us in the [C7]café at closing [F6]time
{end_of_chorus}

{comment: Piano solo over the verse}

{chorus}`,
  },
  {
    title: 'Borrowed Boots',
    artist: 'The House Band',
    key: 'A',
    tempoBpm: 132,
    durationSec: 171,
    lyrics: `Verse 1:
I [A]came to town in borrowed boots, a [D]size and a half too [A]wide
With [F#m]pages of the Sunday news to [B7]fill them up in[E]side
I [A]stood against the dance hall wall and [D]studied on the [A]floor
Till [D]you said, mister, [A]what d'you think those [E]great big things are [A]for

{start_of_chorus}
[D]Heel and toe and [A]hope for the best
The [E]boots went east and [A]I went [A7]west
[D]Never had money and I [A]never had [F#m]roots
But I [Bm]got you dancing in [E]borrowed [A]boots
{end_of_chorus}

Verse 2:
It's [A]forty years this Saturday, the [D]hall's a parking [A]lot
And [F#m]I could buy a dozen pair with [B7]half of what we've [E]got
But [A]when they play a two-step, love, I [D]go and fetch the [A]sack
I [D]guess it's getting [A]late to think of [E]ever giving them [A]back

{chorus}`,
  },
  {
    title: 'Carry the Morning',
    artist: 'Green Room Choir',
    key: 'Bb',
    tempoBpm: 68,
    durationSec: 285,
    lyrics: `Verse 1:
[Bb]When the night is [Eb/Bb]longer than the [Bb]candle
[Gm]When the road is [Eb]steeper than the [F]song
[Bb]Hand me what is [Eb]more than you can [Gm]handle
[Cm7]I was going [F]that way all a[Bb]long

{start_of_chorus}
We will [Eb]carry the [Bb/D]morning be[F]tween [Gm]us
Like [Eb]water, up[Bb/D]hill from the [F]well
And [Eb]whoever is [Bb/D]thirsty can [D7]join [Gm]us
And [Cm7]flowers will [F]grow where it [Bb]fell
{end_of_chorus}

Verse 2:
[Bb]Some of us have [Eb/Bb]voices made for [Bb]soaring
[Gm]Some can only [Eb]hum and keep the [F]time
[Bb]Every cup is [Eb]fuller for the [Gm]pouring
[Cm7]Every hill is [F]lower for the [Bb]climb

{comment: Voices only}
{chorus}`,
  },
];
