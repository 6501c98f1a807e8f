import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon.tsx';
import { Pressable, type PressableProps } from './pressable.tsx';
import { Text } from './text.tsx';
import { MIN_TARGET_SIZE, RADII, SPACING, TONES } from './theme/tokens.ts';
import { useTheme } from './theme/use-theme.ts';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  /** Makes the chip a checkbox. Pass `role="radio"` too for a single choice. */
  isSelected?: boolean;
}

export function Chip({ label, icon, isSelected, style, ...props }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = isSelected ? TONES.inverse : TONES.neutral;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} size={16} color={foreground} />}
        <Text variant="smallStrong" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** Lays out chips in rows that wrap. */
export function ChipGroup({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, maxWidth: '100%', paddingVertical: SPACING.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
