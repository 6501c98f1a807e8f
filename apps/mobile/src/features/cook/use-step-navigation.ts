import { listExpiredTimers } from '@weeknight/core/cooking/cook-session.ts';
import type { Eye } from '@weeknight/core/gestures/wink-detector.ts';
import { useEffect, useState } from 'react';
import { playImpactHaptic } from '../../ui/haptics.ts';
import type { Direction } from '@weeknight/core/cooking/cook-machine.ts';
import { useCookStore } from './session/use-cook-session.ts';

const MOVE_FEEDBACK_MS = 900;
const SILENCING_FEEDBACK_MS = 4000;

/** What the latest wink did: it moved in `direction`, or it silenced timers. */
export interface WinkFeedback {
  direction: Direction | null;
  silencedTimerNames: string[];
}

interface StepNavigation {
  /** The direction of the latest move. */
  direction: Direction;
  winkFeedback: WinkFeedback | null;
  moveStep: (direction: Direction) => void;
  handleWink: (eye: Eye) => void;
}

export function useStepNavigation(): StepNavigation {
  const store = useCookStore();
  const [lastDirection, setLastDirection] = useState<Direction>('next');
  const [winkFeedback, setWinkFeedback] = useState<WinkFeedback | null>(null);

  useEffect(() => {
    if (!winkFeedback) return undefined;
    const durationMs = winkFeedback.direction ? MOVE_FEEDBACK_MS : SILENCING_FEEDBACK_MS;
    const timeoutId = setTimeout(() => setWinkFeedback(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [winkFeedback]);

  function moveStep(direction: Direction): void {
    playImpactHaptic();
    setLastDirection(direction);
    store.sendEvent({ type: direction });
  }

  function handleWink(eye: Eye): void {
    const direction = eye === 'right' ? 'next' : 'back';
    store.advanceTimers();
    const session = store.getSession();
    const silencedTimerNames = session ? listExpiredTimers(session).map(({ name }) => name) : [];
    playImpactHaptic();
    setLastDirection(direction);
    setWinkFeedback({
      direction: silencedTimerNames.length > 0 ? null : direction,
      silencedTimerNames,
    });
    store.sendEvent({ type: 'wink', direction });
  }

  return { direction: lastDirection, winkFeedback, moveStep, handleWink };
}
