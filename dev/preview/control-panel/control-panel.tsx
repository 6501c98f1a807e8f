import type { ReactElement } from 'react';
import type { Preview } from '../preview.ts';
import { AccountSection } from './account-section.tsx';
import { CameraSection } from './camera-section.tsx';
import { CalendarSection } from './calendar-section.tsx';
import { DateSection } from './date-section.tsx';
import { MailSection } from './mail-section.tsx';
import { NetworkSection } from './network-section.tsx';
import { ShareSection } from './share-section.tsx';
import { SubscriptionSection } from './subscription-section.tsx';
import { TimerSection } from './timer-section.tsx';

export function ControlPanel(preview: Preview): ReactElement {
  return (
    <>
      <header>
        <h1>Weeknight preview</h1>
        <p>These controls stand in for the phone and the outside world.</p>
      </header>
      <AccountSection {...preview} />
      <MailSection {...preview} />
      <DateSection {...preview} />
      <NetworkSection {...preview} />
      <ShareSection {...preview} />
      <SubscriptionSection {...preview} />
      <CalendarSection {...preview} />
      <CameraSection {...preview} />
      <TimerSection {...preview} />
    </>
  );
}
