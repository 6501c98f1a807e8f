import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BreakableText } from './breakable-text.tsx';
import { useHasLargeText } from './font-scale.tsx';
import { IconCircle } from './icon-circle.tsx';
import { Icon } from './icon.tsx';
import { Pressable, type PressableProps } from './pressable.tsx';
import { Text } from './text.tsx';
import { SPACING } from './theme/tokens.ts';

const CHEVRON_SIZE = 18;
/** The padding of the screen and of the row, and the chevron. */
const LABEL_INSET = 2 * (SPACING.screen + SPACING.lg) + SPACING.md + CHEVRON_SIZE;

interface ListRowProps extends Omit<PressableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  /** Shown below the subtitle. */
  warning?: ReactNode;
  /** The current setting, shown at the trailing edge, or below the labels with large text. */
  value?: string;
  /** Follows the title, and wraps below it when both do not fit on one line. */
  badge?: ReactNode;
  /** Decorative, so large text takes its space. */
  icon?: LucideIcon;
  /** An image in place of `icon`, and as decorative. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  warning,
  value,
  badge,
  icon,
  leading,
  trailing,
  isDestructive = false,
  ...pressableProps
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {!hasLargeText && leading}
      {icon && !hasLargeText && (
        <IconCircle icon={icon} size={36} tone={isDestructive ? 'danger' : 'neutral'} />
      )}
      <View style={styles.labels}>
        <View style={styles.titleRow}>
          <BreakableText
            variant="bodyMedium"
            color={isDestructive ? 'danger' : 'textPrimary'}
            horizontalInset={LABEL_INSET}
            style={styles.title}
          >
            {title}
          </BreakableText>
          {badge}
        </View>
        {subtitle !== undefined && (
          <BreakableText variant="small" color="textSecondary" horizontalInset={LABEL_INSET}>
            {subtitle}
          </BreakableText>
        )}
        {warning}
        {value !== undefined && hasLargeText && <Text color="textSecondary">{value}</Text>}
      </View>
      {value !== undefined && !hasLargeText && (
        <Text color="textSecondary" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );

  if (!pressableProps.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable style={styles.row} {...pressableProps}>
      {content}
      {trailing === undefined && (
        <Icon icon={ChevronRight} size={CHEVRON_SIZE} color="borderStrong" />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  labels: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexShrink: 1 },
  value: { maxWidth: '42%' },
});
