import { listDateGroups } from '@weeknight/core/plan/plan-queries.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { Banner } from '../../ui/banner.tsx';
import type { Proposal } from './use-proposal.ts';

export function ProposalBanners({ proposal }: { proposal: Proposal }): ReactElement {
  const { user, household } = useAccount();

  function describeLock(date: CalendarDate): string {
    const editorId = listDateGroups(proposal.context, date).find(
      (group) => group.locked,
    )?.updatedBy;
    const member = household?.members.find(({ id }) => id === editorId);
    const name = editorId === user.id ? 'You' : member?.displayName || 'Someone';
    return `${name} just locked ${formatCalendarDate(date, 'weekday')}, so that dinner stays.`;
  }

  return (
    <>
      {proposal.newlyLockedDates.map((date) => (
        <Banner key={date} icon={Lock} message={describeLock(date)} />
      ))}
      {proposal.slots.some(({ status, recipe }) => status === 'open' && !recipe) && (
        <Banner
          message="Too few recipes suit everyone to fill the week. Import a favorite, or add leftovers later."
          action={{ label: 'Who’s eating', onPress: () => router.push('/eaters') }}
        />
      )}
    </>
  );
}
