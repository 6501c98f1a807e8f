import {
  getSteps,
  listExpiredTimers,
  type CookSession,
} from '@weeknight/core/cooking/cook-session.ts';
import { findBlockingTimer } from '@weeknight/core/cooking/find-blocking-timer.ts';
import { formatList } from '@weeknight/core/text/format-text.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { NavigationButton } from './navigation-button.tsx';
import type { CookSnapshot, Direction } from '@weeknight/core/cooking/cook-machine.ts';
import { getPageIndex } from './session/get-page-index.ts';
import { TimerChips } from './timers/timer-chips.tsx';
import { useMarkCooked } from './use-exit-cook-mode.ts';
import type { WinkFeedback } from './use-step-navigation.ts';

interface CookFooterProps {
  snapshot: CookSnapshot;
  winkFeedback: WinkFeedback | null;
  onMove: (direction: Direction) => void;
}

function getNextLabel({ value: phase, context: session }: CookSnapshot): string {
  if (phase === 'preparing') return 'Let’s cook';
  return session.stepIndex === getSteps(session).length - 1 ? 'Finish' : 'Next';
}

function describeNextWait(snapshot: CookSnapshot): string | undefined {
  const blockingTimer = findBlockingTimer(snapshot.context, getPageIndex(snapshot) + 1);
  return blockingTimer && `After ${blockingTimer.name} timer`;
}

function SilencingHint({
  session,
  winkFeedback,
}: {
  session: CookSession;
  winkFeedback: WinkFeedback | null;
}): ReactElement | null {
  const expiredCount = listExpiredTimers(session).length;
  const isRinging = expiredCount > 0;
  const silencedNames = winkFeedback?.silencedTimerNames ?? [];
  if (!isRinging && silencedNames.length === 0) return null;
  return (
    <Text variant="button" color={isRinging ? 'highlight' : 'success'} align="center">
      {isRinging
        ? `Wink either eye to silence ${expiredCount > 1 ? 'them' : 'it'}`
        : `${formatList(silencedNames)}: silenced`}
    </Text>
  );
}

/** The timers of the other steps, above the Back and Next buttons. */
export function CookFooter({ snapshot, winkFeedback, onMove }: CookFooterProps): ReactElement {
  const { value: phase, context: session } = snapshot;
  const markCooked = useMarkCooked(session);
  const isMovedByWink = session.isHandsFree && listExpiredTimers(session).length === 0;
  return (
    <>
      <TimerChips
        timers={session.timers.filter((timer) => timer.stepIndex !== getPageIndex(snapshot))}
      />
      {session.isHandsFree && <SilencingHint session={session} winkFeedback={winkFeedback} />}
      {/* The key remounts the buttons, so that the second tap of a double tap is blocked. */}
      <View key={phase} style={styles.buttons}>
        {phase !== 'preparing' && (
          <NavigationButton
            label="Back"
            tone="neutral"
            hint={isMovedByWink ? 'Wink left' : undefined}
            isWinked={winkFeedback?.direction === 'back'}
            onPress={() => onMove('back')}
            style={styles.back}
          />
        )}
        {phase === 'finishing' ? (
          <NavigationButton
            label="Mark cooked"
            tone="primary"
            onPress={markCooked}
            style={styles.next}
          />
        ) : (
          <NavigationButton
            label={getNextLabel(snapshot)}
            tone="primary"
            hint={describeNextWait(snapshot) ?? (isMovedByWink ? 'Wink right' : undefined)}
            isWinked={winkFeedback?.direction === 'next'}
            onPress={() => onMove('next')}
            style={styles.next}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 10 },
  back: { flex: 2 },
  next: { flex: 3 },
});
