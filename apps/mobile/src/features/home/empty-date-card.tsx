import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Divider } from '../../ui/divider.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { RecipeRow } from '../../ui/recipes/recipe-row.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { APPEARANCES } from '../plan/entry-appearance.ts';
import { formatDateLabel } from '../plan/format-plan-date.ts';
import { usePlanEditor } from '../plan/use-plan-editor.ts';
import type { Plan } from '../plan/use-plan.ts';
import { useSuggestedRecipes } from '../recipe-picker/use-suggested-recipes.ts';
import { openRecipe } from '../../navigation/open-recipe.ts';

interface EmptyDateCardProps {
  plan: Plan;
  date: CalendarDate;
}

export function EmptyDateCard({ plan, date }: EmptyDateCardProps): ReactElement {
  const isPast = date < plan.today;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.labels}>
          <Text variant="eyebrow" color={date === plan.today ? 'accent' : 'textSecondary'}>
            {formatDateLabel(date, plan.today)}
          </Text>
          <Text role="heading" variant="heading">
            {APPEARANCES.empty.title}
          </Text>
        </View>
        <Button
          label="Choose"
          aria-label="Choose a dinner"
          variant={isPast ? 'secondary' : 'primary'}
          size="small"
          onPress={() => router.push(`/plan/choose?date=${date}`)}
        />
      </View>
      {isPast ? (
        <Text color="textSecondary">You can still note what you had.</Text>
      ) : (
        <SuggestedRecipe plan={plan} date={date} />
      )}
    </Card>
  );
}

/** A recipe that one tap plans. */
function SuggestedRecipe({ plan, date }: EmptyDateCardProps): ReactElement | null {
  const [suggestion] = useSuggestedRecipes(plan, date);
  const { addEntry } = usePlanEditor();
  if (!suggestion) return null;

  const { recipe, reason, undatedGroup } = suggestion;
  return (
    <>
      <Divider />
      <RecipeRow
        recipe={recipe}
        servings={undatedGroup?.servings ?? plan.defaultServings}
        strategyName={undatedGroup?.strategy}
        eyebrow={reason}
        trailing={
          <IconButton
            icon={Plus}
            label={`Plan ${recipe.title}`}
            tone="accent"
            size={36}
            onPress={() => addEntry({ date, kind: 'recipe', recipeId: recipe.id })}
          />
        }
        onPress={() => openRecipe(recipe)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  labels: { flexShrink: 1, gap: 2 },
});
