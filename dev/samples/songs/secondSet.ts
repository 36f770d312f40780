import type { SongPlan } from '../library';

export const SECOND_SET: SongPlan[] = [
  {
    title: 'Two Bars of Signal',
    artist: 'Soundcheck Trio',
    key: 'E',
    tempoBpm: 140,
    durationSec: 188,
    lyrics: `Verse 1:
I'm [E]standing on the roof of the van in a field
[A]Holding up the phone like a [E]flare
[C#m]Cows on the left of me, [A]thunder on the right
[F#m]Tell me that you're still [B7]there

{start_of_chorus}
[A]Two bars of [B]signal and [E]four per[C#m]cent
[A]Not enough for sorry, so [B]here's what I meant
[A]Leave the light on, [G#m]I'll be [C#m]home by ten
[*Stop]Hello? Hello? I'll [B7]say it a[E]gain
{end_of_chorus}

Verse 2:
The [E]drummer's got the map and he's holding it wrong
The [A]radiator's starting to [E]sing
We [C#m]played to a barman, a [A]dog and a coat
And [F#m]I wouldn't change a [B7]thing

{chorus}`,
  },
  {
    title: 'Orchard Wall',
    artist: 'The House Band',
    key: 'Em',
    tempoBpm: 84,
    durationSec: 236,
    lyrics: `Verse 1:
My [Em]father laid the [D]orchard wall with[C]out a pinch of [G]lime
He [Am]said a stone will [Em]tell you where, if [C]you will give it [B7]time
And [Em]one on two and [D]two on one, he [C]worked along the [G]hill
The [Am]trees are gone, the [Em]house is sold, the [C]wall is [D]standing [Em]still

{start_of_chorus}
[G]Lean a little [D]inward, [Am]leave a little [Em]space
[C]Let the wind go [G]through you and you'll [Am]never lose your [B7]place
{end_of_chorus}

Verse 2:
I've [Em]built with glass, I've [D]built with steel, I've [C]built to forty [G]floors
I've [Am]got my name in [Em]letters on a [C]pair of heavy [B7]doors
But [Em]when I cannot [D]get to sleep, I [C]walk that hill a[G]lone
And [Am]turn the day round [Em]in my hands, and [C]listen [D]to the [Em]stone

{chorus}`,
  },
  {
    title: 'Paper Kite',
    artist: 'Soundcheck Trio',
    key: 'C',
    tempoBpm: 112,
    durationSec: 204,
    lyrics: `Verse 1:
[C]Two sticks and a [G/B]road map, a [Am]tail of old neck[Am/G]ties
[F]Nobody who [C/E]looked at it would [Dm]bet you that it [G]flies
[C]You ran down the [G/B]shingle with your [Am]arm above your [Am/G]head
And [F]half of the north [G]country went [C]sailing up instead

{start_of_chorus}
[F]Pay it out, [G]pay it out, [C]don't hold [Am]tight
[F]That's the only [G]way to keep a [C]paper kite
{end_of_chorus}

Verse 2:
[C]Boxes in the [G/B]back seat and a [Am]room three hours a[Am/G]way
[F]I have checked the [C/E]tyres, there is [Dm]nothing left to [G]say
[C]You wave at the [G/B]corner and you [Am]don't look back for [Am/G]long
And [F]I can feel the [G]string go, [C]steady, high and strong

{chorus}`,
  },
  {
    title: 'The Night the Whole Town Came to Watch the Old Mill Chimney Fall',
    artist: 'The House Band',
    key: 'Dm',
    tempoBpm: 126,
    durationSec: 312,
    lyrics: `Verse 1:
They [Dm]sold hot pies on Weaver Street, they [C]let the school out early
The [Dm]mayor brought a folding chair, the [F]band was [C]loud and [Dm]surly
And [F]all the ones who'd cursed the thing for [C]blackening the washing
Were [Dm]down the front by [Bb]five o'clock, all [A7]elbowing and [Dm]squashing

{start_of_chorus}
And it's [F]ten, nine, [C]eight, boys, [Dm]stand behind the [A7]line
[Bb]That was half your [F]life, boys, and [Gm]that was half of [A7]mine
[Dm]No one made a [C]sound at all, [Bb]no one moved at [A7]all
The [Dm]night the whole town [Bb]came to watch the [A7]old mill chimney [Dm]fall
{end_of_chorus}

Verse 2:
It [Dm]seemed to think it over first, then [C]knelt down in the clover
The [Dm]dust went up, the rooks went round, and [F]that was [C]that, all [Dm]over
Now [F]we have got a lot more sky than [C]we know what to do with
And [Dm]nothing, walking [Bb]home at night, to [A7]steer a straight line [Dm]through with

{chorus}`,
  },
  {
    title: 'Snow on the Allotments',
    artist: 'Green Room Choir',
    key: 'F#m',
    tempoBpm: 60,
    notes: 'New. Not timed yet.',
    lyrics: `[F#m]Hush on the bean rows, [D]hush on the shed
[A]White on the barrow and the [E]strawberry bed
[F#m]Your plot and my plot, the [D]weeds and the prize
[Bm]All the same garden and [C#7]all the same [F#m]size

{start_of_chorus}
[D]Under it, [A]under it, [E]taking it [F#m]slow
[D]Next year is [A]sleeping [C#7]under the [F#m]snow
{end_of_chorus}`,
  },
  {
    title: 'One for the Road Crew',
    artist: 'The House Band',
    key: 'G',
    tempoBpm: 108,
    durationSec: 210,
    lyrics: `Verse 1:
Here's [G]one for the hands that were [C]here before [G]noon
With a ladder, a lamp and a [D]lead
Who'll be [G]coiling up cable by the [C]light of the [Am]moon
When we've [G]had all the [D]clapping we [G]need

{start_of_chorus}
So good[C]night, mind the [G]step, take your [D]coat from the [Em]chair
There's a [C]frost, so go [G]easy and [D]slow
You were [C]strangers at [G]eight, now there's [B7]friends every[Em]where
And it's [Am]one for the [D]road crew, and [G]go
{end_of_chorus}

{comment: Thank the room}

{chorus}`,
  },
];
