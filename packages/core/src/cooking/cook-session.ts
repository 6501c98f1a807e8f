import type { Recipe, StrategyName } from '../recipes/recipe.ts';
import { type CookStep, type ScaledStrategy, scaleStrategy } from '../recipes/scale-strategy.ts';
import { HOUR_MS, SECOND_MS } from '../time/durations.ts';
import {
  advanceTimer,
  applyTimerCommand,
  createTimers,
  getPendingEndTime,
  type StepTimer,
  type TimerCommand,
} from './step-timer.ts';

/** A step that is open for less than this was read rather than done. */
export const MIN_STEP_MS = 10 * SECOND_MS;
/** A step that is open for longer than this was left open after the cooking. */
const MAX_STEP_MS = 4 * HOUR_MS;
/** A timer that expired longer ago than this is dismissed automatically. */
const MAX_EXPIRED_MS = HOUR_MS;

export interface CookRequest {
  recipe: Recipe;
  strategyName: StrategyName;
  servings: number;
}

/** A session holds its own copy of the recipe, so later edits and lost access do not affect it. */
export interface CookSession extends CookRequest {
  id: string;
  startedAt: number;
  /** When the last step and its timers ended. Null until the cook has passed the last step. */
  finishedAt: number | null;
  /** When the cook last moved to a next page. */
  advancedAt: number;
  /** The end of the last started timer, or of the last step that was neither only read nor left open. */
  workedAt: number | null;
  strategy: ScaledStrategy;
  stepIndex: number;
  timers: StepTimer[];
  checkedIngredientKeys: string[];
  /** Whether Cook Mode is closed. No timer starts by itself meanwhile. */
  isSuspended: boolean;
  isHandsFree: boolean;
  /** The step at which hands-free was turned on. Unstarted timers before it are ignored. */
  firstHandsFreeIndex: number;
  /** The latest timer that started because a hands-free cook moved to the next step. */
  lastAutoStart: { stepIndex: number; time: number } | null;
}

export function createCookSession(request: CookRequest, time: number): CookSession {
  const strategy = scaleStrategy(request.recipe, request.strategyName, request.servings);
  return {
    ...request,
    id: `${request.recipe.id}:${time}`,
    startedAt: time,
    finishedAt: null,
    advancedAt: time,
    workedAt: null,
    strategy,
    stepIndex: 0,
    timers: createTimers(strategy.steps),
    checkedIngredientKeys: [],
    isSuspended: false,
    isHandsFree: false,
    firstHandsFreeIndex: 0,
    lastAutoStart: null,
  };
}

export function getSteps(session: CookSession): CookStep[] {
  return session.strategy.steps;
}

/** Records that the cook moves on from the current step at `time`. */
export function completeStep(session: CookSession, time: number): CookSession {
  const durationMs = time - session.advancedAt;
  const wasDone = durationMs >= MIN_STEP_MS && durationMs <= MAX_STEP_MS;
  return { ...session, advancedAt: time, workedAt: wasDone ? time : session.workedAt };
}

/** A cook who only taps through the remaining steps hours later had finished at `workedAt`. */
export function finishSession(session: CookSession, time: number): CookSession {
  const { workedAt, timers } = session;
  const workEndTime = workedAt !== null && time - workedAt > MAX_STEP_MS ? workedAt : time;
  const timerEndTimes = timers.flatMap((timer) => getPendingEndTime(timer) ?? []);
  return { ...session, finishedAt: Math.max(workEndTime, ...timerEndTimes) };
}

/** Returns the time to record for a session that is marked cooked at `currentTime`. */
export function getCookedTime({ finishedAt }: CookSession, currentTime: number): number {
  return Math.min(finishedAt ?? currentTime, currentTime);
}

export function listExpiredTimers({ timers }: CookSession): StepTimer[] {
  return timers.filter((timer) => timer.state.status === 'expired');
}

export function findTimer(session: CookSession, stepIndex: number): StepTimer | undefined {
  return session.timers.find((timer) => timer.stepIndex === stepIndex);
}

/** Replaces the timer of the step at `stepIndex`, if it has one, with the result of `update`. */
export function updateTimer(
  session: CookSession,
  stepIndex: number,
  update: (timer: StepTimer) => StepTimer,
): CookSession {
  const timers = session.timers.map((timer) =>
    timer.stepIndex === stepIndex ? update(timer) : timer,
  );
  return { ...session, timers };
}

/** Applies the cook's `command`. A timer that it leaves running counts as work until its end. */
export function commandTimer(
  session: CookSession,
  stepIndex: number,
  command: TimerCommand,
  time: number,
): CookSession {
  const updatedSession = updateTimer(session, stepIndex, (timer) =>
    applyTimerCommand(timer, command, time),
  );
  const state = findTimer(updatedSession, stepIndex)?.state;
  return state?.status === 'running'
    ? { ...updatedSession, workedAt: state.endTime }
    : updatedSession;
}

/** Returns `timer` itself if no start, expiry or dismissal is due at `time`. */
function advanceSessionTimer(session: CookSession, timer: StepTimer, time: number): StepTimer {
  const advancedTimer = advanceTimer(timer, time);
  const { state } = advancedTimer;
  const isStale = state.status === 'expired' && time - state.endTime > MAX_EXPIRED_MS;
  // A dismissal would start the next timer while the cook is absent.
  const canAutoStart = session.isHandsFree && !session.isSuspended;
  return isStale && !canAutoStart ? applyTimerCommand(timer, 'dismiss', time) : advancedTimer;
}

export function hasDueTimer(session: CookSession, time: number): boolean {
  return session.timers.some((timer) => advanceSessionTimer(session, timer, time) !== timer);
}

export function advanceTimers(session: CookSession, time: number): CookSession {
  return {
    ...session,
    timers: session.timers.map((timer) => advanceSessionTimer(session, timer, time)),
  };
}
