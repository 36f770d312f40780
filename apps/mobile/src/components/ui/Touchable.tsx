import { OPACITY } from '@downstage/core/design';
import { NavigationContext } from '@react-navigation/native';
import { createContext, use } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A sheet or dialog stays in front, and so in use, even when another screen opens over its own. */
export const OverlaidContext = createContext(false);

/** A button of any shape, which shows that it is pressed or disabled. */
export function Touchable({ style, disabled, onPress, ...pressable }: TouchableProps) {
  const screen = use(OverlaidContext) ? undefined : use(NavigationContext);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      // A screen can still be tapped while it slides away, where a second Back would leave the next one too.
      onPress={(event) => screen?.isFocused() !== false && onPress?.(event)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
