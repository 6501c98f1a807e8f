import { SECOND_MS } from '../time/durations.ts';
import { findTimer, getSteps, updateTimer, type CookSession } from './cook-session.ts';
import { applyTimerCommand, type StepTimer, type TimerStatus } from './step-timer.ts';

const MIN_AUTO_START_DELAY_SECONDS = 10;
const AUTO_START_UNDO_MS = 5 * SECOND_MS;
/** Minimum duration for which an expired timer stays on screen. */
const MIN_EXPIRED_MS = 5 * SECOND_MS;

function getCurrentStatus(session: CookSession): TimerStatus | undefined {
  return findTimer(session, session.stepIndex)?.state.status;
}

function setCurrentState(session: CookSession, state: StepTimer['state']): CookSession {
  return updateTimer(session, session.stepIndex, (timer) => ({ ...timer, state }));
}

/** Schedules the current step's unstarted timer for the end of the step's hands-on time. */
export function scheduleAutoStart(session: CookSession, time: number): CookSession {
  const step = getSteps(session)[session.stepIndex];
  if (!step || !session.isHandsFree || getCurrentStatus(session) !== 'unstarted') return session;
  const delayMs = Math.max(step.activeSeconds, MIN_AUTO_START_DELAY_SECONDS) * SECOND_MS;
  return setCurrentState(session, { status: 'scheduled', startTime: time + delayMs });
}

export function cancelScheduledStart(session: CookSession): CookSession {
  return getCurrentStatus(session) === 'scheduled'
    ? setCurrentState(session, { status: 'unstarted' })
    : session;
}

/** Starts the current step's scheduled timer at `time` instead of its scheduled time. */
export function startScheduledTimer(session: CookSession, time: number): CookSession {
  if (getCurrentStatus(session) !== 'scheduled') return session;
  const { stepIndex } = session;
  return {
    ...updateTimer(session, stepIndex, (timer) => applyTimerCommand(timer, 'start', time)),
    lastAutoStart: { stepIndex, time },
  };
}

/** Reverts `startScheduledTimer` if it started the current step's timer within the last five seconds. */
export function undoAutoStart(session: CookSession, time: number): CookSession {
  const { lastAutoStart, stepIndex } = session;
  if (lastAutoStart?.stepIndex !== stepIndex || time - lastAutoStart.time > AUTO_START_UNDO_MS)
    return session;
  return { ...setCurrentState(session, { status: 'unstarted' }), lastAutoStart: null };
}

/** A hands-free cook cannot tap an expired timer, so a move forward or back dismisses it. */
export function dismissExpiredTimers(session: CookSession, time: number): CookSession {
  if (!session.isHandsFree) return session;
  const timers = session.timers.map((timer) =>
    timer.state.status === 'expired' && time - timer.state.endTime >= MIN_EXPIRED_MS
      ? applyTimerCommand(timer, 'dismiss', time)
      : timer,
  );
  return { ...session, timers };
}
