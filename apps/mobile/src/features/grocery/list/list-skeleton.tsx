import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/card.tsx';
import { Skeleton } from '../../../ui/skeleton.tsx';
import { RADII, SPACING } from '../../../ui/theme/tokens.ts';

const NAME_WIDTHS_BY_SECTION = [
  [96, 132, 72, 112],
  [80, 120, 100],
];

export function ListSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading groceries">
      {NAME_WIDTHS_BY_SECTION.map((nameWidths, sectionIndex) => (
        <View key={sectionIndex} style={styles.section}>
          <Skeleton width={116} height={18} />
          <Card style={styles.card}>
            {nameWidths.map((nameWidth) => (
              <View key={nameWidth} style={styles.row}>
                <Skeleton width={26} height={26} borderRadius={RADII.pill} />
                <View style={styles.name}>
                  <Skeleton width={nameWidth} height={14} />
                </View>
                <Skeleton width={44} height={14} />
              </View>
            ))}
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingTop: SPACING.lg },
  card: { gap: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
});
