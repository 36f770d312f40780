import { useSearchWarmUp } from '@downstage/client/songs';
import { CORNERS, GAPS, PHONE_TEXT, TOUCH_TARGET } from '@downstage/core/design';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';
import { themedStyles, usePalette } from '../../theme';
import { Glyph } from './Glyph';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE } from './Label';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ value, onChangeText, autoFocus }: SearchFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const warmUp = useSearchWarmUp();
  return (
    <View style={styles.box}>
      <Glyph icon={Search} size={18} tone="third" />
      <TextInput
        role="searchbox"
        aria-label="Search songs"
        placeholder="Search title, artist or lyrics"
        placeholderTextColor={palette.thirdText}
        cursorColor={palette.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        disableFullscreenUI
        enterKeyHint="search"
        value={value}
        onFocus={warmUp}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={X} label="Clear search" tone="third" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GAPS.medium,
    borderRadius: CORNERS.field,
    backgroundColor: palette.quietFill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GAPS.small,
    fontSize: PHONE_TEXT.body,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
