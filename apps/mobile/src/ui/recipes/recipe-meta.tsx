import { getEquipmentCount } from '@weeknight/core/recipes/equipment.ts';
import type { StrategySummary } from '@weeknight/core/recipes/recipe.ts';
import { formatDuration } from '@weeknight/core/time/format-duration.ts';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../font-scale.tsx';
import { Icon } from '../icon.tsx';
import { Text } from '../text.tsx';
import { SPACING } from '../theme/tokens.ts';

/** A strategy's time and equipment count: "20 min", "2 to wash". An unknown value is omitted. */
export function RecipeMeta({ strategy }: { strategy: StrategySummary }): ReactElement {
  const equipmentCount = getEquipmentCount(strategy.equipment);
  return (
    <View style={styles.row}>
      {strategy.totalMinutes !== null && (
        <MetaItem icon={Clock} label={formatDuration(strategy.totalMinutes * 60)} />
      )}
      {equipmentCount > 0 && <MetaItem icon={CookingPot} label={`${equipmentCount} to wash`} />}
    </View>
  );
}

function MetaItem({ icon, label }: { icon: LucideIcon; label: string }): ReactElement {
  const iconSize = useHasLargeText() ? 22 : 14;
  return (
    <View style={styles.item}>
      <Icon icon={icon} size={iconSize} color="textSecondary" />
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, maxWidth: '100%' },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
