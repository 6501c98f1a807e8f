import type { Eye } from '@weeknight/core/gestures/wink-detector.ts';
import { useEffect, useState } from 'react';
import { playImpactHaptic } from '../../ui/haptics.ts';
import { useCookStore } from './session/use-cook-session.ts';

const WINK_FEEDBACK_MS = 900;

export type Direction = 'next' | 'back';

interface StepNavigation {
  /** The direction of the latest move. */
  direction: Direction;
  /** The direction of a wink within the last `WINK_FEEDBACK_MS`. */
  winkDirection: Direction | null;
  moveStep: (direction: Direction) => void;
  handleWink: (eye: Eye) => void;
}

export function useStepNavigation(): StepNavigation {
  const store = useCookStore();
  const [lastMove, setLastMove] = useState({ direction: 'next' as Direction, isRecentWink: false });

  useEffect(() => {
    if (!lastMove.isRecentWink) return undefined;
    const timeoutId = setTimeout(
      () => setLastMove({ ...lastMove, isRecentWink: false }),
      WINK_FEEDBACK_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [lastMove]);

  function sendMove(direction: Direction, isRecentWink: boolean): void {
    playImpactHaptic();
    setLastMove({ direction, isRecentWink });
    store.sendEvent({ type: direction });
  }

  return {
    direction: lastMove.direction,
    winkDirection: lastMove.isRecentWink ? lastMove.direction : null,
    moveStep: (direction) => sendMove(direction, false),
    handleWink: (eye) => sendMove(eye === 'right' ? 'next' : 'back', true),
  };
}
