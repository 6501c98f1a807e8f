import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable } from './pressable.tsx';
import { Text } from './text.tsx';
import { MIN_TARGET_SIZE, type ColorName } from './theme/tokens.ts';
import { FONTS } from './theme/typography.ts';

export interface Action {
  label: string;
  onPress: () => void;
}

/** The underlined button at the trailing edge of a banner or toast. */
export function InlineAction({
  label,
  onPress,
  color,
}: Action & { color: ColorName }): ReactElement {
  return (
    <Pressable onPress={() => onPress()} style={styles.target}>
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
