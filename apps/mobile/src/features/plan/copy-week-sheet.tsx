import { listEntryCopies, listPlannedWeeks } from '@weeknight/core/plan/copy-week.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { listWeekDates } from '@weeknight/core/time/calendar-date.ts';
import { formatDateRange } from '@weeknight/core/time/format-date.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/services-provider.tsx';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { PastWeekCard } from './past-week-card.tsx';
import { getPlannedNight } from './planned-night.ts';
import { useDateParam } from './use-date-param.ts';
import { useDietaryWarning } from './use-dietary-warning.ts';
import { usePlanEditor } from './use-plan-editor.ts';
import { usePlan } from './use-plan.ts';

const MAX_WEEK_COUNT = 12;

export function CopyWeekSheet(): ReactElement {
  const { firstWeekday } = useServices().deviceLocale;
  const targetDates = listWeekDates(useDateParam(), firstWeekday);
  const plan = usePlan();
  const { addEntries } = usePlanEditor(plan);
  const { confirmRecipes } = useDietaryWarning();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const weeks = listPlannedWeeks(
    plan.entriesByDate,
    targetDates[0] ?? plan.today,
    firstWeekday,
    MAX_WEEK_COUNT,
  );
  const copies = listEntryCopies(plan, weeks[selectedIndex] ?? [], targetDates);

  async function copyWeek(): Promise<void> {
    const recipes = copies.flatMap(({ recipeId }) => plan.recipesById.get(recipeId ?? '') ?? []);
    if (!(await confirmRecipes(recipes))) return;
    navigateBack();
    addEntries(copies);
  }

  if (weeks.length === 0) {
    return (
      <Sheet title="Copy a past week">
        <EmptyState
          icon={CalendarDays}
          title="No earlier weeks yet"
          message="Once you’ve planned a week, you can repeat it from here."
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Copy a past week"
      subtitle={`Fills the open nights of ${formatDateRange(targetDates)}`}
      footer={
        <Button
          label={
            copies.length > 0
              ? `Copy ${formatCount(copies.length, 'night')}`
              : 'No open nights for these dinners'
          }
          disabled={copies.length === 0}
          onPress={() => void copyWeek()}
        />
      }
    >
      {weeks.map((dates, index) => (
        <PastWeekCard
          key={dates[0]}
          nights={dates.map((date) => getPlannedNight(plan, date))}
          isSelected={index === selectedIndex}
          onSelect={() => setSelectedIndex(index)}
        />
      ))}
    </Sheet>
  );
}
