import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BreakableText } from './breakable-text.tsx';
import { useHasLargeText } from './font-scale.tsx';
import { IconCircle } from './icon-circle.tsx';
import { Text } from './text.tsx';
import { SPACING, type Tone } from './theme/tokens.ts';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** An image in place of `icon`, such as a `Scene`. */
  illustration?: ReactNode;
  /** Buttons, the main action first. */
  children?: ReactNode;
}

/** Fills the free space with what happened and what to do next: empty, error and locked states. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  const hasLargeText = useHasLargeText();
  // Above large text, the illustration would push the buttons off the screen.
  const isIllustrationLast = hasLargeText && Boolean(children);
  return (
    <View style={[styles.container, hasLargeText && styles.compact]}>
      {!isIllustrationLast && illustration}
      {icon && !hasLargeText && <IconCircle icon={icon} tone={tone} size={88} />}
      <View style={styles.column}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <BreakableText color="textSecondary" align="center">
          {message}
        </BreakableText>
      </View>
      {children && <View style={styles.column}>{children}</View>}
      {isIllustrationLast && illustration}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  compact: { gap: SPACING.md, paddingVertical: SPACING.sm },
  column: { gap: SPACING.sm, width: '100%', maxWidth: 312 },
});
