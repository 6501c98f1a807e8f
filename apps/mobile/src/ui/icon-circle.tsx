import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon.tsx';
import { MIN_TARGET_SIZE, RADII, TONES, type Tone } from './theme/tokens.ts';
import { useTheme } from './theme/use-theme.ts';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  isFilled?: boolean;
}

export function IconCircle({
  icon,
  tone = 'accent',
  size = MIN_TARGET_SIZE,
  isFilled,
}: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} size={Math.round(size * 0.46)} color={foreground} isFilled={isFilled} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
