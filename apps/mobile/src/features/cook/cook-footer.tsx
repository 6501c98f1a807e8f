import { getSteps, type CookSession } from '@weeknight/core/cooking/cook-session.ts';
import { findBlockingTimer } from '@weeknight/core/cooking/find-blocking-timer.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NavigationButton } from './navigation-button.tsx';
import type { CookSnapshot } from './session/cook-machine.ts';
import { getPageIndex } from './session/get-page-index.ts';
import { TimerChips } from './timers/timer-chips.tsx';
import { useMarkCooked } from './use-exit-cook-mode.ts';
import type { Direction } from './use-step-navigation.ts';

interface CookFooterProps {
  snapshot: CookSnapshot;
  winkDirection: Direction | null;
  onMove: (direction: Direction) => void;
}

function getNextLabel({ value: phase, context: session }: CookSnapshot): string {
  if (phase === 'preparing') return 'Let’s cook';
  return session.stepIndex === getSteps(session).length - 1 ? 'Finish' : 'Next';
}

function getNextHint(session: CookSession): string | undefined {
  const blockingTimer = findBlockingTimer(session);
  if (blockingTimer) return `After ${blockingTimer.name} timer`;
  return session.isHandsFree ? 'Wink right' : undefined;
}

/** The timers of the other steps, above the Back and Next buttons. */
export function CookFooter({ snapshot, winkDirection, onMove }: CookFooterProps): ReactElement {
  const { value: phase, context: session } = snapshot;
  const markCooked = useMarkCooked(session);
  return (
    <>
      <TimerChips
        timers={session.timers.filter((timer) => timer.stepIndex !== getPageIndex(snapshot))}
      />
      <View style={styles.buttons}>
        {phase !== 'preparing' && (
          <NavigationButton
            label="Back"
            tone="neutral"
            hint={session.isHandsFree ? 'Wink left' : undefined}
            isWinked={winkDirection === 'back'}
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
            hint={getNextHint(session)}
            isWinked={winkDirection === 'next'}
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
