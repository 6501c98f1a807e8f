import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';

const BENEFITS = [
  {
    path: '/plan-week',
    icon: CalendarCheck,
    title: 'Plans around your calendar',
    detail: 'Fast dinners land on busy nights',
  },
  {
    path: '/import',
    icon: Link,
    title: 'Bring your own recipes',
    detail: 'From sites, captions and other recipe apps',
  },
  {
    path: '/recipe',
    icon: ChefHat,
    title: 'Signature dinners',
    detail: 'Restaurant flavor on a weeknight',
  },
];

/** Lists the paid features, and emphasizes the one at `destination`. */
export function BenefitList({ destination }: { destination?: string }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ path, icon, title, detail }) => (
        <View key={path} accessible style={styles.row}>
          {!hasLargeText && (
            <IconCircle icon={icon} tone={destination?.startsWith(path) ? 'primary' : 'accent'} />
          )}
          <View style={styles.labels}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="small" color="textSecondary">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  labels: { flex: 1 },
});
