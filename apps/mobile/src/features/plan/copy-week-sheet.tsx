import { listEntryCopies, listPlannedWeeks } from '@weeknight/core/plan/copy-week.ts';
import { buildCreateMutation } from '@weeknight/core/plan/plan-edits.ts';
import { listWeekFrom } from '@weeknight/core/plan/week-pages.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { formatDateRange } from '@weeknight/core/time/format-date.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useClientState } from '../../hooks/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { PastWeekCard } from './past-week-card.tsx';
import { useDateParam } from './use-date-param.ts';
import { useDietaryWarning } from './use-dietary-warning.ts';
import { usePlanEditor } from './use-plan-editor.ts';
import { usePlanSheet } from './use-plan-sheet.ts';

const MAX_WEEK_COUNT = 12;

export function CopyWeekSheet(): ReactElement {
  const weekStart = useDateParam();
  const targetDates = listWeekFrom(weekStart);
  const { plan, submitSheet } = usePlanSheet();
  const feedback = useClientState((state) => state.sharedRows.recipeFeedback);
  const { applyEdit } = usePlanEditor();
  const { confirmRecipes } = useDietaryWarning();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const weeks = listPlannedWeeks(plan.groupsByDate, weekStart, MAX_WEEK_COUNT);
  const copies = listEntryCopies({ ...plan, feedback }, weeks[selectedIndex] ?? [], targetDates);
  const dateCountText = formatCount(new Set(copies.map(({ date }) => date)).size, 'night');

  async function copyWeek(): Promise<void> {
    const recipes = copies.flatMap(({ recipeId }) => plan.recipesById.get(recipeId ?? '') ?? []);
    if (!(await confirmRecipes(recipes))) return;
    submitSheet(() =>
      applyEdit(
        (context) => copies.map((copy) => buildCreateMutation(context, copy)),
        `Copied ${dateCountText}`,
      ),
    );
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
          label={copies.length > 0 ? `Copy ${dateCountText}` : 'No open nights for these dinners'}
          disabled={copies.length === 0}
          onPress={() => void copyWeek()}
        />
      }
    >
      {weeks.map((dates, index) => (
        <PastWeekCard
          key={dates[0]}
          plan={plan}
          dates={dates}
          isSelected={index === selectedIndex}
          onSelect={() => setSelectedIndex(index)}
        />
      ))}
    </Sheet>
  );
}
