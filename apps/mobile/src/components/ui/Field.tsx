import { CORNERS, GAPS, PHONE_TEXT, TOUCH_TARGET } from '@downstage/core/design';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { themedStyles, usePalette } from '../../theme';
import { Label, MAX_FONT_SCALE } from './Label';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | null;
  hint?: string;
  /** Sits inside the box, after the text. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  inputStyle?: TextInputProps['style'];
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  error,
  hint,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...input
}: FieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <Label variant="label" tone="second" aria-hidden>
        {label}
      </Label>
      <View
        style={[
          styles.box,
          input.multiline && styles.tall,
          focused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.thirdText}
          cursorColor={palette.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          disableFullscreenUI
          // iOS lifts a field above the keyboard only if the field grows instead of scrolling inside.
          scrollEnabled={false}
          style={[styles.input, input.multiline && styles.lines, inputStyle]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
      {!!(error || hint) && (
        <Label variant="small" tone={error ? 'red' : 'third'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Label>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: CORNERS.field,
    backgroundColor: palette.card,
  },
  tall: { flexGrow: 1, flexShrink: 1 },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 3px ${palette.greenWash}` },
  invalid: { borderColor: palette.redText },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GAPS.medium,
    paddingVertical: GAPS.small,
    fontSize: PHONE_TEXT.body,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: { minHeight: 88, paddingVertical: GAPS.medium, textAlignVertical: 'top' },
}));
