import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { BreakableText } from './breakable-text.tsx';
import { useHasLargeText } from './font-scale.tsx';
import { Text } from './text.tsx';
import { SPACING } from './theme/tokens.ts';
import { MAX_CONTROL_FONT_SCALE } from './theme/typography.ts';

interface LargeTitleProps {
  title: string;
  eyebrow?: string;
  subtitle?: string;
  /** Beside the title, or above it with large text. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A screen's main heading. It has no horizontal padding of its own. */
export function LargeTitle({
  title,
  eyebrow,
  subtitle,
  trailing,
  style,
}: LargeTitleProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const trailingView = trailing && <View style={styles.trailing}>{trailing}</View>;
  return (
    <View style={[styles.header, style]}>
      <View style={styles.eyebrowRow}>
        {eyebrow !== undefined && (
          <Text
            variant="eyebrow"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.eyebrow}
          >
            {eyebrow}
          </Text>
        )}
        {hasLargeText && trailingView}
      </View>
      <View style={styles.titleRow}>
        <BreakableText role="heading" variant="largeTitle" style={styles.title}>
          {title}
        </BreakableText>
        {!hasLargeText && trailingView}
      </View>
      {subtitle !== undefined && (
        <BreakableText color="textSecondary" style={styles.subtitle}>
          {subtitle}
        </BreakableText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm },
  eyebrowRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  eyebrow: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1, paddingVertical: 2 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  subtitle: { marginTop: SPACING.xs },
});
