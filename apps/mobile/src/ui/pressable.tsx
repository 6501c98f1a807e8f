import type { ReactElement } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useRegisterPress } from './double-tap-guard.tsx';

export interface PressableProps extends Omit<NativePressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: the button role, and the pressed and disabled appearances. */
export function Pressable({ style, disabled, onPress, ...props }: PressableProps): ReactElement {
  const registerPress = useRegisterPress();
  return (
    <NativePressable
      role="button"
      disabled={disabled}
      onPress={(event) => {
        if (registerPress()) onPress?.(event);
      }}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
