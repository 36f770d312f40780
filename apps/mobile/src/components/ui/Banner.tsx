import { CORNERS, GAPS } from '@downstage/core/design';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { themedStyles } from '../../theme';
import { Glyph, type Icon } from './Glyph';
import { Label } from './Label';

interface BannerProps {
  text: string;
  tone?: 'red' | 'amber' | 'green';
  icon?: Icon;
  /** An action at the end. */
  children?: ReactNode;
}

/** A message that stays in the page. */
export function Banner({ text, tone = 'red', icon = CircleAlert, children }: BannerProps) {
  const styles = useStyles();
  useAnnouncement(tone === 'red' ? text : null);
  return (
    <View style={[styles.banner, styles[tone]]}>
      <Glyph icon={icon} size={18} tone={tone} />
      <Label variant="hint" role={tone === 'red' ? 'alert' : undefined} style={styles.text}>
        {text}
      </Label>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.small,
    paddingHorizontal: GAPS.medium,
    borderRadius: CORNERS.field,
  },
  red: { backgroundColor: palette.redWash },
  amber: { backgroundColor: palette.amberWash },
  green: { backgroundColor: palette.greenWash },
  text: { flex: 1, paddingVertical: GAPS.medium },
}));
