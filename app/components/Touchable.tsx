import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const RIPPLE = { color: 'rgba(128, 128, 140, 0.24)', foreground: true };

/** A button with the platform's press feedback: a ripple on Android, else a fade. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      android_ripple={RIPPLE}
      {...props}
      style={({ pressed }) => [
        styles.base,
        props.disabled && styles.disabled,
        style,
        pressed && Platform.OS !== 'android' && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Clips the ripple to the border radius.
  base: { overflow: 'hidden' },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.4 },
});
