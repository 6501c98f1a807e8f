import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';
import { Icon } from './icon.tsx';
import { createThemedStyles } from './theme/create-themed-styles.ts';
import { RADII } from './theme/tokens.ts';

/** The indicator of a checkbox. The pressable around it carries `role` and `aria-checked`. */
export function CheckCircle({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  const checkedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, { duration: 120 }),
    transform: [{ scale: withSpring(isChecked ? 1 : 0.5, { duration: 240, dampingRatio: 0.6 }) }],
  }));

  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.circle, styles.outline]} />
      <Animated.View style={[styles.circle, styles.fill, checkedStyle]}>
        <Icon icon={Check} size={15} color="surface" strokeWidth={3.2} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { width: 26, height: 26 },
  circle: { position: 'absolute', width: '100%', height: '100%', borderRadius: RADII.pill },
  outline: { borderWidth: 2, borderColor: colors.borderStrong },
  fill: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.success },
}));
