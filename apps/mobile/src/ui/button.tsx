import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useHasUnpinnedLargeText } from './font-scale.tsx';
import { Icon } from './icon.tsx';
import { Pressable, type PressableProps } from './pressable.tsx';
import { Text } from './text.tsx';
import { MIN_TARGET_SIZE, RADII, SPACING, TONES } from './theme/tokens.ts';
import { useTheme } from './theme/use-theme.ts';

const VARIANT_COLORS = {
  primary: TONES.primary,
  secondary: TONES.neutral,
  subtle: TONES.accent,
  destructive: TONES.danger,
  text: { foreground: 'accent', background: null },
} as const;
const DISABLED_COLORS = { foreground: 'textSecondary', background: 'fill' } as const;

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'small';
  /** Decorative, so large text takes its space. */
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  // A faded primary button is illegible, so it loses its color instead.
  const isMuted = disabled && !isLoading && variant === 'primary';
  const { foreground, background } = isMuted ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const showsIcon = !useHasUnpinnedLargeText() && !isLoading;
  const isLarge = size === 'large';
  return (
    <Pressable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isLarge ? styles.large : styles.small,
        background && { backgroundColor: colors[background] },
        (isLoading || isMuted) && styles.inactive,
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {showsIcon && icon && <Icon icon={icon} size={isLarge ? 20 : 16} color={foreground} />}
      <Text
        variant={isLarge ? 'button' : 'smallStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  large: { minHeight: 54 },
  small: { minHeight: MIN_TARGET_SIZE },
  inactive: { opacity: 0.85 },
  label: { flexShrink: 1 },
});
