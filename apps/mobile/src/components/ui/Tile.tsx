import { CORNERS } from '@downstage/core/design';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme';

/** The square that stands where artwork would: a key, a date or an icon. */
export function Tile({
  size = 48,
  green,
  children,
}: {
  size?: number;
  green?: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  const borderRadius = size > 64 ? CORNERS.sheet : size > 40 ? CORNERS.field : CORNERS.tile;
  return (
    <View style={[styles.tile, green && styles.green, { width: size, height: size, borderRadius }]}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.quietFill },
  green: { backgroundColor: palette.greenWash },
}));
