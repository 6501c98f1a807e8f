import { findListedConflicts } from '@weeknight/core/eaters/find-eater-conflicts.ts';
import { findGroupConflicts } from '@weeknight/core/plan/group-conflicts.ts';
import { listDateGroups } from '@weeknight/core/plan/plan-queries.ts';
import { listSlotRecipes, type PlanSlot } from '@weeknight/core/proposal/proposal.ts';
import { getTotalMinutes } from '@weeknight/core/recipes/total-minutes.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import { formatDuration } from '@weeknight/core/time/format-duration.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEaters } from '../../hooks/use-eaters.ts';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { AdaptationSummary } from '../../ui/recipes/adaptation-summary.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window.ts';
import { ConflictLine } from '../plan/conflict-line.tsx';
import {
  getDateAppearance,
  getRecipeAppearance,
  type EntryAppearance,
} from '../plan/entry-appearance.ts';
import { EntryThumbnail } from '../plan/entry-thumbnail.tsx';
import type { WeekContext } from '../recipe-picker/use-week-context.ts';
import { getSlotNote } from './get-slot-note.ts';
import { NightLoadBadge } from './night-load-badge.tsx';

interface SlotSummaryProps {
  context: WeekContext;
  slot: PlanSlot;
  /** Why the recipe was proposed. */
  reason: string | null;
}

/** Returns the appearance of the slot's main entry, with the titles of all that it holds. */
export function getSlotAppearance(context: WeekContext, slot: PlanSlot): EntryAppearance {
  if (slot.status === 'fixed') return getDateAppearance(context, slot.date);
  const appearance = getRecipeAppearance(slot.recipe);
  const titles = [appearance.title, ...slot.additionalRecipes.map(({ recipe }) => recipe.title)];
  return { ...appearance, title: titles.join(' + ') };
}

export function SlotSummary({ context, slot, reason }: SlotSummaryProps): ReactElement {
  const { date, recipe, status, nightLoad } = slot;
  const isNarrow = useIsNarrowWindow();
  const hasLargeText = useHasLargeText();
  const eaters = useEaters();
  const isFixed = status === 'fixed';
  const appearance = getSlotAppearance(context, slot);
  const fixedGroups = isFixed ? listDateGroups(context, date) : [];
  const totalMinutes =
    recipe && getTotalMinutes(recipe, fixedGroups[0]?.strategy ?? 'quickest', slot.servings);
  const details = [totalMinutes && formatDuration(totalMinutes * 60), reason]
    .filter(Boolean)
    .join(' · ');
  const note = getSlotNote(context, slot);
  const conflicts = isFixed
    ? fixedGroups.flatMap((group) => findGroupConflicts(context, group, eaters))
    : listSlotRecipes([slot]).flatMap((planned) => findListedConflicts(planned.recipe, eaters));

  return (
    <View style={styles.summary}>
      {!hasLargeText && <EntryThumbnail appearance={appearance} size={isNarrow ? 48 : 76} />}
      <View style={styles.labels}>
        <View style={styles.line}>
          <Text variant="eyebrow" color="textSecondary">
            {formatCalendarDate(date, 'weekdayAndDay')}
          </Text>
          <NightLoadBadge nightLoad={nightLoad} />
        </View>
        <Text variant="subheading" numberOfLines={4}>
          {appearance.title}
        </Text>
        {details !== '' && (
          <Text variant="small" color="textSecondary">
            {details}
          </Text>
        )}
        {recipe && <AdaptationSummary recipe={recipe} />}
        <ConflictLine conflicts={conflicts} />
        {note !== null && (
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1, gap: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
    minHeight: 18,
  },
});
