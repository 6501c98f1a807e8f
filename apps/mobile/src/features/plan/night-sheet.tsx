import type { PlanEntry } from '@weeknight/core/plan/plan-entry.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { EntrySettings } from './entry-settings.tsx';
import { getNightTitle, getPlannedNight } from './planned-night.ts';
import { RemovedEntrySheet } from './removed-entry-sheet.tsx';
import { useEntryParam } from './use-entry-param.ts';
import { usePlanEditor } from './use-plan-editor.ts';
import { usePlan } from './use-plan.ts';

export function NightSheet(): ReactElement {
  // Keeps the content in place while the sheet closes after a removal.
  const [removedEntry, setRemovedEntry] = useState<PlanEntry | null>(null);
  const entry = useEntryParam() ?? removedEntry;
  const plan = usePlan();
  const { removeEntry } = usePlanEditor(plan);
  if (!entry) return <RemovedEntrySheet />;

  const night = getPlannedNight(plan, entry.date);
  return (
    <Sheet title={getNightTitle(night)} subtitle={formatCalendarDate(entry.date, 'full')}>
      {night.recipe && <EntrySettings entry={entry} recipe={night.recipe} />}
      <ListGroup>
        <ListRow
          icon={CalendarDays}
          title="Move to another night"
          onPress={() => router.replace(`/plan/move?planEntryId=${entry.id}`)}
        />
        <ListRow
          icon={RefreshCw}
          title="Replace"
          onPress={() => router.replace(`/plan/choose?date=${entry.date}`)}
        />
        <ListRow
          icon={Trash}
          title="Remove from plan"
          isDestructive
          trailing={null}
          onPress={() => {
            setRemovedEntry(entry);
            navigateBack();
            removeEntry(entry);
          }}
        />
      </ListGroup>
    </Sheet>
  );
}
