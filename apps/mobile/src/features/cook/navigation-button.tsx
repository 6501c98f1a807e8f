import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable, type PressableProps } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { RADII, SPACING, TONES } from '../../ui/theme/tokens.ts';
import { MAX_CONTROL_FONT_SCALE } from '../../ui/theme/typography.ts';
import { useTheme } from '../../ui/theme/use-theme.ts';

const WINKED_COLORS = { foreground: 'onAccent', background: 'success' } as const;

interface NavigationButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  tone: 'primary' | 'neutral';
  hint?: string;
  /** Confirms a detected wink in place of `hint`. */
  isWinked?: boolean;
}

export function NavigationButton({
  label,
  tone,
  hint,
  isWinked,
  style,
  ...props
}: NavigationButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = isWinked ? WINKED_COLORS : TONES[tone];
  return (
    <Pressable
      aria-label={label}
      accessibilityHint={hint}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      <Text
        variant="button"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {hint !== undefined && (
        <Text
          variant="small"
          color={foreground}
          align="center"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {isWinked ? 'Got it' : hint}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 72,
    padding: SPACING.sm,
    borderRadius: RADII.card,
  },
  label: { fontSize: 20, lineHeight: 24 },
});
