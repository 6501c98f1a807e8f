import { servingsSchema } from '@weeknight/core/api/field-schemas.ts';
import { STRATEGY_NAMES } from '@weeknight/core/recipes/recipe.ts';
import { addCalendarDays, type CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { useLocalSearchParams } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { NightPicker } from './night-picker.tsx';
import { formatNightName } from './planned-night.ts';
import { useDietaryWarning } from './use-dietary-warning.ts';
import { usePlanEditor } from './use-plan-editor.ts';
import { usePlan, type Plan } from './use-plan.ts';

function findFirstEmptyDate({ entriesByDate, today }: Plan): CalendarDate {
  let date = today;
  while (entriesByDate.has(date)) date = addCalendarDays(date, 1);
  return date;
}

export function AddToPlanSheet(): ReactElement {
  const params = useLocalSearchParams<{ recipeId: string; servings?: string; strategy?: string }>();
  const plan = usePlan();
  const { addEntries } = usePlanEditor(plan);
  const { getWarning } = useDietaryWarning();
  const [date, setDate] = useState(() => findFirstEmptyDate(plan));
  const recipe = plan.recipesById.get(params.recipeId);

  if (!recipe || recipe.requiresEntitlement) {
    return (
      <Sheet title="Add to plan">
        <Banner message="This recipe is no longer available. Choose another in Browse." />
      </Sheet>
    );
  }

  function addRecipe(): void {
    const servings = Number(params.servings);
    navigateBack();
    addEntries([
      {
        date,
        kind: 'recipe',
        recipeId: params.recipeId,
        strategy: STRATEGY_NAMES.find((name) => name === params.strategy) ?? 'quickest',
        servings: servingsSchema.isValidSync(servings) ? servings : plan.defaultServings,
      },
    ]);
  }

  const warning = getWarning([recipe]);
  const verb = plan.entriesByDate.has(date) ? 'Replace' : 'Add to';
  const label = `${verb} ${formatNightName(date, plan.today)}${warning && ' anyway'}`;
  return (
    <Sheet
      title="Add to plan"
      subtitle={recipe.title}
      footer={<Button label={label} onPress={addRecipe} />}
    >
      {warning !== '' && <Banner tone="danger" icon={ShieldAlert} message={warning} />}
      <NightPicker plan={plan} selectedDate={date} onSelectDate={setDate} />
    </Sheet>
  );
}
