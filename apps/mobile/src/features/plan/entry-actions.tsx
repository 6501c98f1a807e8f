import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { RADII, SPACING, type ColorName } from '../../ui/theme/tokens.ts';
import { buildEntryHref } from './build-entry-href.ts';

interface EntryActionsProps {
  group: PlanGroup;
  onRemove: () => void;
}

/** A cooked entry is history, so it cannot be moved or replaced. */
export function EntryActions({ group, onRemove }: EntryActionsProps): ReactElement {
  const isUncooked = group.cookedAt === null;
  const hasDate = group.date !== null;
  return (
    <View style={styles.row}>
      {isUncooked && (
        <ActionTile
          icon={CalendarDays}
          label={hasDate ? 'Move' : 'Pick a night'}
          onPress={() => router.replace(buildEntryHref('move', group))}
        />
      )}
      {isUncooked && hasDate && (
        <ActionTile
          icon={RefreshCw}
          label="Replace"
          onPress={() => router.replace(buildEntryHref('choose', group))}
        />
      )}
      {hasDate && (
        <ActionTile
          icon={Plus}
          label="Add dish"
          onPress={() => router.replace(`/plan/choose?date=${group.date}`)}
        />
      )}
      <ActionTile icon={Trash} label="Remove" color="danger" onPress={onRemove} />
    </View>
  );
}

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  onPress: () => void;
}

function ActionTile({ icon, label, color, onPress }: ActionTileProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Pressable style={[styles.target, hasLargeText && styles.wideTarget]} onPress={onPress}>
      <Card isPadded={false} style={styles.tile}>
        <Icon icon={icon} color={color} />
        <Text variant="smallStrong" color={color} align="center">
          {label}
        </Text>
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  target: { flexGrow: 1, flexBasis: 0 },
  wideTarget: { flexBasis: '40%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.field,
  },
});
