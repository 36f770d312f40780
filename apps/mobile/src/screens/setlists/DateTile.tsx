import { dayParts } from '@downstage/core/time';
import ListMusic from 'lucide-react-native/icons/list-music';
import { View } from 'react-native';
import { Glyph, HERO_TILE, Label, Tile } from '../../components/ui';

/** The date is also written out beside the tile, so screen readers skip this and it keeps its size. */
export function DateTile({ day, hero, isPast }: { day: string | null; hero?: boolean; isPast?: boolean }) {
  const parts = day ? dayParts(day) : null;
  const tone = isPast ? 'second' : 'green';
  return (
    <View aria-hidden>
      <Tile size={hero ? HERO_TILE : undefined} green={!isPast}>
        {parts ? (
          <>
            <Label variant="kicker" tone={tone} maxFontSizeMultiplier={1}>
              {parts.month}
            </Label>
            <Label variant={hero ? 'page' : 'lead'} tone={tone} maxFontSizeMultiplier={1} figures>
              {parts.dayOfMonth}
            </Label>
          </>
        ) : (
          <Glyph icon={ListMusic} size={hero ? 36 : 22} tone={tone} />
        )}
      </Tile>
    </View>
  );
}
