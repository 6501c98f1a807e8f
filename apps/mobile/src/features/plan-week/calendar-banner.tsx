import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import type { ConfirmDiscard } from '../../hooks/use-discard-confirmation.ts';
import { useServices } from '../../services/services-provider.tsx';
import { Banner } from '../../ui/banner.tsx';
import type { Action } from '../../ui/inline-action.tsx';
import type { CalendarAccess } from './use-calendar-access.ts';

interface CalendarBannerProps {
  access: CalendarAccess;
  /** Both actions lead to a new proposal. */
  confirmDiscard: ConfirmDiscard;
}

/** Explains why every slot is light. Renders nothing when a calendar was read. */
export function CalendarBanner({
  access,
  confirmDiscard,
}: CalendarBannerProps): ReactElement | null {
  const { linkOpener } = useServices();
  const renderBanner = (cause: string, action?: Action): ReactElement => (
    <Banner
      icon={CalendarOff}
      message={`${cause}, so every night starts as light.`}
      action={action}
    />
  );

  if (access.status === 'denied') {
    return renderBanner('Calendar access is off', {
      label: 'Settings',
      onPress: () => confirmDiscard(() => void linkOpener.openSettings()),
    });
  }
  if (access.status === 'failed') {
    return renderBanner('Your calendar couldn’t be read', {
      label: 'Try again',
      onPress: () => confirmDiscard(access.reload),
    });
  }
  if (access.calendars.length === 0) return renderBanner('This phone has no calendars');
  return access.selectedIds?.length ? null : renderBanner('No calendar is selected');
}
