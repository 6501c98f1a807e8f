import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { SPACING } from './theme/tokens.ts';

/** A `ListGroup` row for a wide control, which wraps below the title when both do not fit. */
export function ControlRow({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="bodyMedium" style={styles.title}>
        {title}
      </Text>
      <View style={styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  // The title takes the free space of a shared line; a wrapped control fills its own.
  title: { flexGrow: 1000 },
  control: { flexGrow: 1, minWidth: 160 },
});
