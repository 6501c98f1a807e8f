import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './text.tsx';
import { SPACING } from './theme/tokens.ts';

interface LargeTitleProps {
  title: string;
  eyebrow?: string;
  subtitle?: string;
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
  return (
    <View style={[styles.header, style]}>
      {eyebrow !== undefined && (
        <Text variant="eyebrow" color="textSecondary">
          {eyebrow}
        </Text>
      )}
      <View style={styles.titleRow}>
        <Text role="heading" variant="largeTitle" style={styles.title}>
          {title}
        </Text>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {subtitle !== undefined && (
        <Text color="textSecondary" style={styles.subtitle}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm },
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
