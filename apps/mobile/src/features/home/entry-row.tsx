import { describeConflictsBriefly } from '@weeknight/core/eaters/describe-conflicts.ts';
import { findGroupConflicts } from '@weeknight/core/plan/group-conflicts.ts';
import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEaters } from '../../hooks/use-eaters.ts';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { MIN_TARGET_SIZE, SPACING, type ColorName } from '../../ui/theme/tokens.ts';
import { useIsShortWindow } from '../../ui/use-is-short-window.ts';
import { ConflictLine } from '../plan/conflict-line.tsx';
import { getEntryAppearance } from '../plan/entry-appearance.ts';
import { EntryThumbnail } from '../plan/entry-thumbnail.tsx';
import { formatDateLabel } from '../plan/format-plan-date.ts';
import type { Plan } from '../plan/use-plan.ts';
import { EditEntryButton } from './edit-entry-button.tsx';
import { openEntry } from './open-entry.ts';

export const LEADING_WIDTH = 36;

interface EntryStatus {
  label: string;
  icon: LucideIcon;
  color: ColorName;
}

function findStatus(group: PlanGroup, recipe: CatalogRecipe): EntryStatus | null {
  if (group.cookedAt !== null) return { label: 'cooked', icon: Check, color: 'success' };
  if (recipe.requiresEntitlement)
    return { label: 'needs Weeknight Plus', icon: Lock, color: 'highlight' };
  return null;
}

interface EntryRowProps {
  plan: Plan;
  group: PlanGroup;
  /** Replaces the thumbnail. */
  leading?: ReactNode;
  /** A button before the edit button. */
  action?: ReactNode;
}

/** One line of the plan. With large text, `leading` is above the title. */
export function EntryRow({ plan, group, leading, action }: EntryRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const isDense = useIsShortWindow() && !hasLargeText;
  const appearance = getEntryAppearance(plan, group);
  const { title, recipe } = appearance;
  const status = recipe && findStatus(group, recipe);
  const conflicts = findGroupConflicts(plan, group, useEaters());
  const labels = [
    formatDateLabel(group.date, plan.today),
    title,
    status?.label,
    describeConflictsBriefly(conflicts),
  ];
  return (
    <View style={styles.row}>
      <Pressable
        aria-label={labels.filter(Boolean).join(', ')}
        style={[styles.target, !hasLargeText && styles.inlineTarget, isDense && styles.denseTarget]}
        onPress={() => openEntry(group, recipe)}
      >
        {leading ??
          (!hasLargeText && (
            <EntryThumbnail appearance={appearance} size={LEADING_WIDTH} isRound />
          ))}
        <View style={!hasLargeText && styles.inlineLabels}>
          <View style={styles.labels}>
            <Text
              variant="bodyMedium"
              numberOfLines={4}
              style={[styles.title, isDense && styles.denseTitle]}
            >
              {title}
            </Text>
            {status && <Icon icon={status.icon} size={16} color={status.color} />}
          </View>
          <ConflictLine conflicts={conflicts} />
        </View>
      </Pressable>
      {action}
      <EditEntryButton group={group} title={title} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  target: { flex: 1, minHeight: MIN_TARGET_SIZE, paddingVertical: SPACING.sm },
  inlineTarget: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  denseTarget: { paddingVertical: SPACING.xs },
  labels: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  inlineLabels: { flex: 1 },
  title: { flexShrink: 1 },
  // Two lines fit in `MIN_TARGET_SIZE`.
  denseTitle: { fontSize: 15, lineHeight: 18 },
});
