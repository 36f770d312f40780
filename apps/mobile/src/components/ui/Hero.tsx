import { GAPS } from '@downstage/core/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from './Label';

export const HERO_TILE = 72;

/** The top of a detail page: a tile beside the title, with details as children. */
export function Hero({ tile, title, children }: { tile: ReactNode; title: string; children?: ReactNode }) {
  return (
    <View style={styles.hero}>
      {tile}
      <View style={styles.words}>
        <Label variant="hero" role="heading" style={styles.title}>
          {title}
        </Label>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: GAPS.large },
  words: { flex: 1, gap: GAPS.hair },
  // A right-to-left title stays beside its tile and above its details.
  title: { textAlign: 'left' },
});
