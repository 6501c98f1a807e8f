import type { Evening } from '@weeknight/core/plan/night-load.ts';
import { listDateGroups } from '@weeknight/core/plan/plan-queries.ts';
import type { PlanSlot } from '@weeknight/core/proposal/proposal.ts';
import { getTotalMinutes } from '@weeknight/core/recipes/total-minutes.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import { formatDuration } from '@weeknight/core/time/format-duration.ts';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { getDateAppearance, getRecipeAppearance } from '../plan/entry-appearance.ts';
import { EntryThumbnail } from '../plan/entry-thumbnail.tsx';
import type { Plan } from '../plan/use-plan.ts';
import { EveningBar } from './evening-bar.tsx';
import { getSlotNote } from './get-slot-note.ts';
import { NightLoadBadge } from './night-load-badge.tsx';

interface SlotSummaryProps {
  plan: Plan;
  slot: PlanSlot;
  evening: Evening;
}

export function SlotSummary({ plan, slot, evening }: SlotSummaryProps): ReactElement {
  const { date, recipe, status, nightLoad } = slot;
  const isNarrow = useWindowDimensions().width < 360;
  const hasLargeText = useHasLargeText();
  const isFixed = status === 'fixed';
  const appearance = isFixed ? getDateAppearance(plan, date) : getRecipeAppearance(recipe);
  const [fixedGroup] = isFixed ? listDateGroups(plan, date) : [];
  const totalMinutes =
    recipe && getTotalMinutes(recipe, fixedGroup?.strategy ?? 'quickest', slot.servings);
  const note = getSlotNote(plan, slot);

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
        <Text variant="subheading" numberOfLines={3}>
          {appearance.title}
        </Text>
        <View style={styles.line}>
          {totalMinutes !== null && (
            <Text variant="small" color="textSecondary">
              {formatDuration(totalMinutes * 60)}
            </Text>
          )}
          <EveningBar evening={evening} />
        </View>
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
