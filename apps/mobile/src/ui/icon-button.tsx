import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconCircle } from './icon-circle.tsx';
import { Icon } from './icon.tsx';
import { Pressable, type PressableProps } from './pressable.tsx';
import { MIN_TARGET_SIZE, RADII, type ColorName, type Tone } from './theme/tokens.ts';

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  /** `plain` draws no circle. */
  tone?: Tone | 'plain';
  /** Color of a `plain` button's icon. */
  color?: ColorName;
  /** Diameter of the circle. The touch target is never below `MIN_TARGET_SIZE`. */
  size?: number;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  tone = 'neutral',
  color = 'textSecondary',
  size,
  isFilled,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Pressable aria-label={label} style={[styles.target, style]} {...props}>
      {tone === 'plain' ? (
        <Icon icon={icon} color={color} isFilled={isFilled} />
      ) : (
        <IconCircle icon={icon} tone={tone} size={size} isFilled={isFilled} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
