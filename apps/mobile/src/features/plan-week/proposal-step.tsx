import { buildEvening, type TimeInterval } from '@weeknight/core/plan/night-load.ts';
import { describeProposal } from '@weeknight/core/proposal/describe-proposal.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import Calendar from 'lucide-react-native/icons/calendar';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDiscardConfirmation } from '../../hooks/use-discard-confirmation.ts';
import { useIsOnline } from '../../hooks/use-is-online.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Chip } from '../../ui/chip.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import type { Plan } from '../plan/use-plan.ts';
import { WeekSwitcher, type WeekOffset } from '../plan/week-switcher.tsx';
import { CalendarBanner } from './calendar-banner.tsx';
import { ProposalBanners } from './proposal-banners.tsx';
import { SlotCard } from './slot-card.tsx';
import type { CalendarAccess } from './use-calendar-access.ts';
import { useProposal } from './use-proposal.ts';

export interface ProposalStepProps {
  plan: Plan;
  weekDates: CalendarDate[];
  access: CalendarAccess;
  busyIntervals: TimeInterval[];
  onChangeWeek: (weekOffset: WeekOffset) => void;
  onChooseCalendars: () => void;
  onAccepted: () => void;
}

export function ProposalStep({
  plan,
  weekDates,
  access,
  busyIntervals,
  onChangeWeek,
  onChooseCalendars,
  onAccepted,
}: ProposalStepProps): ReactElement {
  const isOnline = useIsOnline();
  const proposal = useProposal(plan, weekDates, busyIntervals);
  const { confirmDiscard } = useDiscardConfirmation(
    proposal.isEdited,
    'These dinners aren’t in your plan until you accept them.',
  );
  const slots = proposal.slots.filter(({ date }) => date >= plan.today);
  const recipeCount = slots.filter(({ recipe, status }) => recipe && status !== 'fixed').length;

  const calendarsButton = access.calendars.length > 0 && (
    <Chip
      icon={Calendar}
      label={formatCount(access.selectedIds?.length ?? 0, 'calendar')}
      onPress={() => confirmDiscard(onChooseCalendars)}
    />
  );
  const footer = (
    <>
      {!isOnline && <Banner icon={CloudOff} message="You’re offline. Reconnect to accept." />}
      <View style={styles.actions}>
        <IconButton
          icon={Shuffle}
          label="Propose again"
          size={54}
          onPress={proposal.proposeAgain}
        />
        <Button
          label={
            recipeCount > 0
              ? `Accept ${formatCount(recipeCount, 'dinner')}`
              : 'No dinners to accept'
          }
          disabled={recipeCount === 0 || !isOnline}
          style={styles.acceptButton}
          onPress={() => {
            proposal.acceptSlots();
            onAccepted();
          }}
        />
      </View>
    </>
  );

  return (
    <Screen
      header={<NavigationHeader variant="close" trailing={calendarsButton} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <View>
        <WeekSwitcher
          dates={weekDates}
          hasPreviousWeek={!weekDates.includes(plan.today)}
          onChangeWeek={(weekOffset) => confirmDiscard(() => onChangeWeek(weekOffset))}
        />
        <LargeTitle
          title="Your week, planned"
          subtitle={describeProposal(slots)}
          style={styles.title}
        />
      </View>
      <CalendarBanner access={access} confirmDiscard={confirmDiscard} />
      <ProposalBanners plan={plan} proposal={proposal} />
      {slots.map((slot) => (
        <SlotCard
          key={slot.date}
          plan={plan}
          proposal={proposal}
          slot={slot}
          evening={buildEvening(slot.date, busyIntervals)}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  title: { paddingTop: 0, paddingBottom: SPACING.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  acceptButton: { flex: 1 },
});
