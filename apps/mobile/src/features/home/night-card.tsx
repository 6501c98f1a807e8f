import { satisfiesRestrictions } from '@weeknight/core/diets/restrictions.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme/tokens.ts';
import { formatNightLabel, getPlannedNight } from '../plan/planned-night.ts';
import type { Plan } from '../plan/use-plan.ts';
import { DietaryWarnings } from '../recipe-detail/dietary-warnings.tsx';
import { DinnerCard } from './dinner-card.tsx';
import { EditNightButton } from './edit-night-button.tsx';
import { EmptyNightCard } from './empty-night-card.tsx';
import { NoRecipeCard } from './no-recipe-card.tsx';

/** The selected night's card, with its date and edit button over the top edge. */
export function NightCard({ plan, date }: { plan: Plan; date: CalendarDate }): ReactElement {
  const { entry, recipe } = getPlannedNight(plan, date);
  if (!entry) return <EmptyNightCard plan={plan} date={date} />;

  const tone = recipe ? 'surface' : 'neutral';
  return (
    <View style={styles.column}>
      {recipe ? <DinnerCard entry={entry} recipe={recipe} /> : <NoRecipeCard entry={entry} />}
      {/* Restrictions can change after planning, and Cook skips Recipe Detail. */}
      {recipe && !satisfiesRestrictions(recipe.dietaryProfile, plan.restrictions) && (
        <DietaryWarnings recipe={recipe} />
      )}
      <View style={styles.overlay}>
        <Badge label={formatNightLabel(date, plan.today)} tone={tone} style={styles.badge} />
        <EditNightButton entry={entry} tone={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  overlay: {
    position: 'absolute',
    top: SPACING.sm,
    left: 14,
    right: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  badge: { flexShrink: 1, paddingHorizontal: SPACING.md, paddingVertical: 6 },
});
