import { useClient } from '@downstage/client';
import { useShownNotices, type Notice } from '@downstage/client/notices';
import { CORNERS, GAPS, TOUCH_TARGET } from '@downstage/core/design';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppearanceContext, themedStyles } from '../../theme';
import { Button } from './Button';
import { Glyph } from './Glyph';
import { Label } from './Label';

function Toast({ notice: { id, text, isError, action } }: { notice: Notice }) {
  const styles = useStyles();
  const { notices } = useClient();
  useAnnouncement(text);
  return (
    <View style={styles.toast}>
      <View role={isError ? 'alert' : 'status'} style={styles.message}>
        {isError && (
          <View>
            <Glyph icon={CircleAlert} size={18} tone="red" />
          </View>
        )}
        <Label variant="label" style={styles.text}>
          {text}
        </Label>
      </View>
      {action && (
        <Button
          kind="plain"
          label={action.label}
          onPress={() => {
            notices.dismiss(id);
            action.run();
          }}
        />
      )}
    </View>
  );
}

/** Notices at the top, in the opposite appearance. Touches pass through to the header beneath. */
export function Toasts() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const shown = useShownNotices();
  return (
    <AppearanceContext value={use(AppearanceContext) === 'dark' ? 'light' : 'dark'}>
      <View style={[styles.stack, { top: top + GAPS.small }]}>
        {shown.map((notice) => (
          <Toast key={notice.id} notice={notice} />
        ))}
      </View>
    </AppearanceContext>
  );
}

const useStyles = themedStyles((palette) => ({
  stack: {
    position: 'absolute',
    left: 56,
    right: 56,
    alignItems: 'center',
    gap: GAPS.small,
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CORNERS.card,
    backgroundColor: palette.quietFill,
    boxShadow: '0 6px 20px #00000033',
    pointerEvents: 'box-none',
  },
  message: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.small,
    paddingHorizontal: GAPS.large,
    paddingVertical: GAPS.medium,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
}));
