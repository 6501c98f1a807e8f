import type { PlanEntry } from '@weeknight/core/plan/plan-entry.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/icon-button.tsx';
import type { Tone } from '../../ui/theme/tokens.ts';

interface EditNightButtonProps {
  entry: PlanEntry;
  tone: Tone | 'plain';
}

export function EditNightButton({ entry, tone }: EditNightButtonProps): ReactElement {
  return (
    <IconButton
      icon={Ellipsis}
      label={`Edit ${formatCalendarDate(entry.date, 'weekday')}`}
      tone={tone}
      size={34}
      onPress={() => router.push(`/plan/night?planEntryId=${entry.id}`)}
    />
  );
}
