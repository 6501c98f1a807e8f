import type { TimeInterval } from '@weeknight/core/plan/night-load.ts';
import { describeProposal } from '@weeknight/core/proposal/describe-proposal.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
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
import { WeekSwitcher, type WeekOffset } from '../plan/week-switcher.tsx';
import type { WeekContext } from '../recipe-picker/use-week-context.ts';
import { AcceptedStep } from './accepted-step.tsx';
import { usePublishProposal } from './active-proposal.ts';
import { CalendarBanner } from './calendar-banner.tsx';
import { ProposalBanners } from './proposal-banners.tsx';
import { listVisibleSlots, SlotList } from './slot-list.tsx';
import type { CalendarAccess } from './use-calendar-access.ts';
import { useProposal } from './use-proposal.ts';
import { WeekdayPicker } from './weekday-picker.tsx';

export interface ProposalStepProps {
  context: WeekContext;
  access: CalendarAccess;
  busyIntervals: TimeInterval[];
  onChangeWeek: (weekOffset: WeekOffset) => void;
  onChooseCalendars: () => void;
}

export function ProposalStep({
  context,
  access,
  busyIntervals,
  onChangeWeek,
  onChooseCalendars,
}: ProposalStepProps): ReactElement {
  const isOnline = useIsOnline();
  const proposal = useProposal(context, busyIntervals);
  usePublishProposal(proposal);
  const { confirmDiscard } = useDiscardConfirmation(
    proposal.isEdited,
    'These dinners aren’t in your plan until you accept them.',
  );
  if (proposal.undoAcceptance)
    return <AcceptedStep context={context} onUndo={proposal.undoAcceptance} />;

  const { weekDates, today } = context;
  const slots = listVisibleSlots(proposal);
  const recipeCount = slots.filter(({ recipe, status }) => recipe && status !== 'fixed').length;
  const calendarCount = access.selectedIds?.length ?? 0;
  const wasCalendarRead = access.status === 'granted' && calendarCount > 0;

  const calendarsButton = access.calendars.length > 0 && (
    <Chip
      icon={Calendar}
      label={formatCount(calendarCount, 'calendar')}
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
          disabled={!slots.some(({ status }) => status === 'open')}
          onPress={proposal.proposeAgain}
        />
        <Button
          label={recipeCount > 0 ? `Accept ${formatCount(recipeCount, 'dinner')}` : 'Save the week'}
          disabled={!isOnline}
          style={styles.acceptButton}
          onPress={proposal.acceptSlots}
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
          hasPreviousWeek={!weekDates.includes(today)}
          onChangeWeek={(weekOffset) => confirmDiscard(() => onChangeWeek(weekOffset))}
        />
        <LargeTitle
          title={slots.length > 0 ? 'Your week, planned' : 'Plan your week'}
          subtitle={describeProposal(slots, { wasCalendarRead }) || undefined}
          style={styles.title}
        />
      </View>
      <WeekdayPicker context={context} />
      <CalendarBanner access={access} confirmDiscard={confirmDiscard} />
      <ProposalBanners proposal={proposal} />
      <SlotList proposal={proposal} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  title: { paddingTop: 0, paddingBottom: SPACING.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  acceptButton: { flex: 1 },
});
