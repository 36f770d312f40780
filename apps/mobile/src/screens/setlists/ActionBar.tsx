import { GAPS } from '@downstage/core/design';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme';

/** Docked under a list, where a thumb reaches it however far the list has scrolled. */
export function ActionBar({ children }: { children: ReactNode }) {
  return <View style={useStyles().bar}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.small,
    paddingHorizontal: GAPS.page,
    paddingVertical: GAPS.small,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
}));
