import { isUpcoming } from '@weeknight/core/plan/plan-groups.ts';
import { listDateGroups } from '@weeknight/core/plan/plan-queries.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { formatDateRange } from '@weeknight/core/time/format-date.ts';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-provider.tsx';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { getEntryAppearance } from '../plan/entry-appearance.ts';
import { EntryThumbnail } from '../plan/entry-thumbnail.tsx';
import type { WeekContext } from '../recipe-picker/use-week-context.ts';

const THUMBNAIL_SIZE = 80;
const MAX_COLUMN_COUNT = 4;

/** Returns the width at which `thumbnailCount` thumbnails wrap evenly: 5 as 3 and 2, not 4 and 1. */
function getGridWidth(thumbnailCount: number): number {
  const rowCount = Math.ceil(thumbnailCount / MAX_COLUMN_COUNT);
  return Math.ceil(thumbnailCount / rowCount) * (THUMBNAIL_SIZE + SPACING.sm);
}

interface AcceptedStepProps {
  context: WeekContext;
  onUndo: () => void;
}

export function AcceptedStep({ context, onUndo }: AcceptedStepProps): ReactElement {
  const { generateId } = useServices();
  const { weekDates, today } = context;
  const groups = weekDates
    .flatMap((date) => listDateGroups(context, date))
    .filter((group) => group.kind === 'recipe' && isUpcoming(group, today));

  function showWeekOnHome(): void {
    router.dismissTo({ pathname: '/', params: { date: weekDates[0], requestId: generateId() } });
  }

  function openGroceries(): void {
    showWeekOnHome();
    router.navigate('/groceries');
  }

  const undoButton = (
    <Button
      label="Undo"
      icon={Undo2}
      variant="secondary"
      size="small"
      style={styles.undoButton}
      onPress={onUndo}
    />
  );
  if (groups.length === 0) {
    return (
      <Screen footer={<Button label="Done" onPress={showWeekOnHome} />}>
        <EmptyState
          icon={CalendarCheck}
          tone="success"
          title="Your week is clear"
          message={`Nothing to cook for ${formatDateRange(weekDates)}.`}
        >
          {undoButton}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <>
          <Button label="See the grocery list" icon={ShoppingBasket} onPress={openGroceries} />
          <Button label="Done" variant="text" onPress={showWeekOnHome} />
        </>
      }
    >
      <EmptyState
        title="Your week is set"
        message={`${formatDateRange(weekDates)} now has ${formatCount(groups.length, 'dinner')}, and the grocery list is written.`}
        illustration={
          <View style={[styles.dishes, { maxWidth: getGridWidth(groups.length) }]}>
            {groups.map((group) => (
              <EntryThumbnail
                key={group.id}
                appearance={getEntryAppearance(context, group)}
                size={THUMBNAIL_SIZE}
              />
            ))}
          </View>
        }
      >
        {undoButton}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  undoButton: { alignSelf: 'center' },
  dishes: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
