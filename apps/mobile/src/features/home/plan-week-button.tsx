import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useHasPaidAccess } from '../../hooks/use-account.ts';
import { Button } from '../../ui/button.tsx';
import { openPaywall } from '../../navigation/open-paywall.ts';

interface PlanWeekButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'size' | 'icon'
> {
  weekDates: CalendarDate[];
}

export function PlanWeekButton({ weekDates, ...buttonProps }: PlanWeekButtonProps): ReactElement {
  const hasPaidAccess = useHasPaidAccess();
  const href = `/plan-week?date=${weekDates[0]}`;
  return (
    <Button
      label="Plan my week"
      onPress={() => (hasPaidAccess ? router.push(href) : openPaywall(href))}
      {...buttonProps}
    />
  );
}
