import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Pressable } from './pressable.tsx';
import { Text } from './text.tsx';
import { MIN_TARGET_SIZE, type ColorName } from './theme/tokens.ts';
import { FONTS } from './theme/typography.ts';

export interface Action {
  label: string;
  onPress: () => void;
}

interface InlineActionProps extends Action {
  color: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** The underlined button of a banner or toast. */
export function InlineAction({ label, onPress, color, style }: InlineActionProps): ReactElement {
  return (
    <Pressable onPress={() => onPress()} style={[styles.target, style]}>
      <Text variant="smallStrong" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '40%',
    minHeight: MIN_TARGET_SIZE,
  },
  label: { fontFamily: FONTS.bold, textDecorationLine: 'underline' },
});
