import type { SongEditor } from '@downstage/client/songs';
import { EDITOR_TAGS, type EditorTag } from '@downstage/core/charts';
import { GAPS } from '@downstage/core/design';
import { HINTS } from '@downstage/core/wording';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Banner, Button, Chip, ChipStrip, IconButton } from '../../components/ui';
import { themedStyles } from '../../theme';

/** What must stay in view above the keyboard: a failed save, the offer to convert a paste, and the tags. */
export function EditorDock({ editor, onInsert }: { editor: SongEditor; onInsert: (tag: EditorTag) => void }) {
  const styles = useStyles();
  const { failure, conversion } = editor;
  return (
    <View style={styles.dock}>
      {!!(failure || conversion) && (
        <View style={styles.messages}>
          {!!failure && <Banner text={failure} />}
          {conversion && (
            <Banner tone="green" icon={WandSparkles} text={HINTS.convertPaste}>
              <Button kind="plain" label="Convert" onPress={conversion.apply} />
              <IconButton
                icon={X}
                label="Keep as pasted"
                tone="second"
                onPress={conversion.dismiss}
                style={styles.dismiss}
              />
            </Banner>
          )}
        </View>
      )}
      <ChipStrip>
        {EDITOR_TAGS.map((tag) => (
          <Chip
            key={tag.label}
            label={tag.label}
            aria-label={tag.description}
            onPress={() => onInsert(tag)}
          />
        ))}
      </ChipStrip>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  dock: { paddingVertical: GAPS.tight, borderTopWidth: 1, borderTopColor: palette.line },
  messages: { gap: GAPS.small, paddingHorizontal: GAPS.medium, paddingVertical: GAPS.tight },
  dismiss: { marginHorizontal: -GAPS.medium },
}));
