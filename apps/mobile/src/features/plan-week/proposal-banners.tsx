import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useMembers } from '../../hooks/use-account.ts';
import { Banner } from '../../ui/banner.tsx';
import type { Plan } from '../plan/use-plan.ts';
import type { Proposal } from './use-proposal.ts';

interface ProposalBannersProps {
  plan: Plan;
  proposal: Proposal;
}

export function ProposalBanners({ plan, proposal }: ProposalBannersProps): ReactElement {
  const members = useMembers();
  return (
    <>
      {proposal.newlyLockedDates.map((date) => {
        const member = members.find(({ id }) => id === plan.entriesByDate.get(date)?.updatedBy);
        const weekday = formatCalendarDate(date, 'weekday');
        return (
          <Banner
            key={date}
            icon={Lock}
            message={`${member?.displayName || 'Someone'} just locked ${weekday}, so that dinner stays.`}
          />
        );
      })}
      {proposal.nights.some(({ status, recipe }) => status === 'open' && !recipe) && (
        <Banner message="Too few recipes suit everyone to fill the week. Mark a busy night as light, or import a favorite." />
      )}
    </>
  );
}
