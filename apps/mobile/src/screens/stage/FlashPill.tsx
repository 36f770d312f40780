import { CORNERS, GAPS } from '@downstage/core/design';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Label } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { themedStyles } from '../../theme';
import { useStage, useStageState } from './StageContext';

const SHORTEST_MS = 1100;
const MS_PER_CHARACTER = 70;

/** Confirms a change for a moment. It covers the title, never the words. */
export function FlashPill() {
  const styles = useStyles();
  const { endFlash } = useStage();
  const flash = useStageState((state) => state.flash);
  useAnnouncement(flash?.text);
  useEffect(() => {
    if (!flash) return;
    const timer = setTimeout(endFlash, Math.max(SHORTEST_MS, flash.text.length * MS_PER_CHARACTER));
    return () => clearTimeout(timer);
  }, [flash, endFlash]);

  if (!flash) return null;
  return (
    <View style={styles.cover}>
      <View role="status" style={styles.pill}>
        <Label variant="strong" figures numberOfLines={1} adjustsFontSizeToFit style={styles.text}>
          {flash.text}
        </Label>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  cover: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 40,
    right: 40,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.canvas,
    pointerEvents: 'none',
  },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: GAPS.large,
    paddingVertical: GAPS.small,
    borderRadius: CORNERS.pill,
    backgroundColor: palette.text,
  },
  text: { color: palette.canvas },
}));
