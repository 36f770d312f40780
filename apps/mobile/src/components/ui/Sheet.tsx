import { CORNERS, GAPS } from '@downstage/core/design';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../theme';
import { IconButton } from './IconButton';
import { Label } from './Label';
import { Overlay } from './Overlay';
import { TopLayer } from './TopLayer';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Called once the sheet has left the screen. */
  onHidden?: () => void;
  /** For a child that scrolls by itself: the sheet takes its full height and adds no margins. */
  holdsList?: boolean;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  /** Mounted each time that the sheet opens. */
  children: ReactNode;
}

export function Sheet({ visible, title, onClose, onHidden, holdsList, footer, children }: SheetProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay visible={visible} placement="bottom" onClose={onClose} onHidden={onHidden}>
      <View
        style={[
          styles.sheet,
          holdsList && styles.fill,
          { marginTop: top + GAPS.wide, paddingBottom: bottom },
        ]}
      >
        <View style={styles.handle} />
        <View style={styles.header}>
          <Label variant="lead" role="heading" numberOfLines={2} style={styles.fill}>
            {title}
          </Label>
          <IconButton icon={X} label="Close" tone="second" onPress={onClose} />
        </View>
        {holdsList ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
      {visible && <TopLayer />}
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: CORNERS.sheet,
    borderTopRightRadius: CORNERS.sheet,
    backgroundColor: palette.card,
  },
  fill: { flex: 1 },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: GAPS.small,
    borderRadius: CORNERS.pill,
    backgroundColor: palette.strongFill,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: GAPS.page, paddingRight: GAPS.small },
  content: {
    gap: GAPS.large,
    paddingHorizontal: GAPS.page,
    paddingTop: GAPS.small,
    paddingBottom: GAPS.page,
  },
  footer: {
    gap: GAPS.small,
    paddingHorizontal: GAPS.page,
    paddingTop: GAPS.small,
    paddingBottom: GAPS.large,
  },
}));
