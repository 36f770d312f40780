import { GAPS, TOUCH_TARGET } from '@downstage/core/design';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Label } from './Label';

interface HeaderProps {
  title: string;
  /** The actions on the right. */
  children?: ReactNode;
}

export function TabHeader({ title, above, children }: HeaderProps & { above?: string }) {
  return (
    <View style={styles.tab}>
      <View style={styles.titles}>
        {!!above && (
          <Label variant="small" tone="third" numberOfLines={1}>
            {above}
          </Label>
        )}
        <Label variant="page" role="heading" numberOfLines={1}>
          {title}
        </Label>
      </View>
      {children}
    </View>
  );
}

export function PushedHeader({ title, children }: HeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.pushed}>
      <View style={[styles.side, styles.back]}>
        <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
      </View>
      {title !== '' && (
        <Label variant="lead" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Label>
      )}
      <View style={[styles.side, styles.actions]}>{children}</View>
    </View>
  );
}

/** Two icons, or Save at the largest text size. */
const ACTIONS_WIDTH = 100;

const styles = StyleSheet.create({
  tab: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: GAPS.small,
    paddingHorizontal: GAPS.page,
    paddingVertical: GAPS.medium,
  },
  titles: { flex: 1 },
  pushed: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: GAPS.small },
  side: {
    flexGrow: 1,
    flexShrink: 0,
    flexBasis: ACTIONS_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
  },
  // It balances the actions, and gives up that room before the title is cut short.
  back: { flexShrink: 1e4, minWidth: TOUCH_TARGET },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
