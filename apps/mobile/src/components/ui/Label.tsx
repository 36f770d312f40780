import { PHONE_TEXT } from '@downstage/core/design';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useToneColor, type Tone } from '../../theme';

const variants = StyleSheet.create({
  page: { fontSize: PHONE_TEXT.page, fontWeight: '700', letterSpacing: -0.4 },
  hero: { fontSize: PHONE_TEXT.hero, fontWeight: '700', letterSpacing: -0.2 },
  lead: { fontSize: PHONE_TEXT.lead, fontWeight: '700' },
  strong: { fontSize: PHONE_TEXT.body, fontWeight: '600' },
  body: { fontSize: PHONE_TEXT.body, lineHeight: 21 },
  label: { fontSize: PHONE_TEXT.label, fontWeight: '600' },
  hint: { fontSize: PHONE_TEXT.label, lineHeight: 18 },
  small: { fontSize: PHONE_TEXT.small, lineHeight: 16 },
  kicker: { fontSize: PHONE_TEXT.tiny, fontWeight: '700', letterSpacing: 0.7, textTransform: 'uppercase' },
});

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });

/** How far the system's text size may enlarge the app's own text. */
export const MAX_FONT_SCALE = 2;

interface LabelProps extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  /** Digits of equal width, for times and counts. */
  figures?: boolean;
}

export function Label({ variant = 'body', tone = 'main', figures, style, ...text }: LabelProps) {
  const color = useToneColor(tone);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variants[variant], { color }, figures && styles.figures, style]}
      {...text}
    />
  );
}
