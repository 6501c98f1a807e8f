import { SECOND_MS } from '../time/durations.ts';
import { findTimer, getSteps, MIN_STEP_MS, updateTimer, type CookSession } from './cook-session.ts';
import { isStepWaiting } from './find-blocking-timer.ts';
import { applyTimerCommand, type StepTimer, wasTimerStarted } from './step-timer.ts';

const AUTO_START_UNDO_MS = 5 * SECOND_MS;

function getCurrentState(session: CookSession): StepTimer['state'] | undefined {
  return findTimer(session, session.stepIndex)?.state;
}

function setCurrentState(session: CookSession, state: StepTimer['state']): CookSession {
  return updateTimer(session, session.stepIndex, (timer) => ({ ...timer, state }));
}

function getAutoStartDelayMs(session: CookSession): number {
  const activeSeconds = getSteps(session)[session.stepIndex]?.activeSeconds ?? 0;
  return Math.max(activeSeconds * SECOND_MS, MIN_STEP_MS);
}

/** Returns the first timer that a hands-free cook has passed without starting it, by reading ahead. */
export function findSkippedTimer(session: CookSession, pageIndex: number): StepTimer | undefined {
  if (!session.isHandsFree) return undefined;
  // A later timer that was started by touch shows that the cook did not only read.
  const lastStartedTimer = session.timers.findLast(wasTimerStarted);
  const firstIndex = Math.max(session.firstHandsFreeIndex, (lastStartedTimer?.stepIndex ?? -1) + 1);
  return session.timers.find(({ stepIndex }) => stepIndex >= firstIndex && stepIndex < pageIndex);
}

/**
 * Schedules the current step's unstarted timer for the end of the step's hands-on time, counted from
 * `time`, or cancels that schedule, according to whether the step can be done now.
 */
export function updateAutoStart(session: CookSession, time: number): CookSession {
  const { isHandsFree, isSuspended, stepIndex } = session;
  // Dismissing the awaited timer shows that the cook is present.
  const isBlocked = findSkippedTimer(session, stepIndex) || isStepWaiting(session, stepIndex);
  if (!isHandsFree || isSuspended || isBlocked) return cancelScheduledStart(session);
  if (getCurrentState(session)?.status !== 'unstarted') return session;
  const startTime = time + getAutoStartDelayMs(session);
  return setCurrentState(session, { status: 'scheduled', startTime });
}

export function cancelScheduledStart(session: CookSession): CookSession {
  return getCurrentState(session)?.status === 'scheduled'
    ? setCurrentState(session, { status: 'unstarted' })
    : session;
}

/** On a move to the next step, starts the scheduled timer at `time` unless its step was only read. */
export function startScheduledTimer(session: CookSession, time: number): CookSession {
  const state = getCurrentState(session);
  if (state?.status !== 'scheduled') return session;
  const scheduledAt = state.startTime - getAutoStartDelayMs(session);
  if (time - scheduledAt < MIN_STEP_MS) return cancelScheduledStart(session);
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

export function dismissExpiredTimers(session: CookSession, time: number): CookSession {
  const timers = session.timers.map((timer) =>
    timer.state.status === 'expired' ? applyTimerCommand(timer, 'dismiss', time) : timer,
  );
  return { ...session, timers };
}
