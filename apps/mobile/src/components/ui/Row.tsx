import { GAPS } from '@downstage/core/design';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme';
import { Glyph, type Icon } from './Glyph';
import { Label } from './Label';
import { Tile } from './Tile';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  icon?: Icon;
  hint?: string | null;
  hintTone?: Tone;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  /** Controls at the row's end. Without any, a row that can be pressed shows a chevron. */
  children?: ReactNode;
}

/** A settings-style row, for a Group. */
export function Row({
  title,
  icon,
  hint,
  hintTone = 'third',
  destructive,
  disabled,
  onPress,
  children,
}: RowProps) {
  const content = (
    <>
      {icon && (
        <Tile size={32} green={!destructive}>
          <Glyph icon={icon} size={18} tone={destructive ? 'red' : 'green'} />
        </Tile>
      )}
      <View style={styles.words}>
        <Label variant="strong" tone={destructive ? 'red' : 'main'} numberOfLines={2}>
          {title}
        </Label>
        {!!hint && (
          <Label variant="small" tone={hintTone}>
            {hint}
          </Label>
        )}
      </View>
      {onPress && !children && <Glyph icon={ChevronRight} size={18} tone="third" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} disabled={disabled} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAPS.small, paddingHorizontal: GAPS.medium },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.medium,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: GAPS.hair },
});
