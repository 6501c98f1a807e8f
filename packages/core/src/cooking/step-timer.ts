import type { Step } from '../recipes/recipe.ts';
import { MINUTE_MS, SECOND_MS } from '../time/durations.ts';

/** Times are absolute, so a state stays correct while the app is suspended or terminated. */
type TimerState =
  | { status: 'unstarted' | 'reset' | 'dismissed' }
  | { status: 'scheduled'; startTime: number }
  | { status: 'running' | 'expired'; endTime: number }
  | { status: 'paused'; remainingMs: number };

export type TimerStatus = TimerState['status'];

export interface StepTimer {
  stepIndex: number;
  name: string;
  /** The recipe's duration. */
  initialDurationMs: number;
  /** `initialDurationMs` plus every extension. */
  durationMs: number;
  state: TimerState;
}

export type TimerCommand = 'start' | 'pause' | 'reset' | 'extend' | 'dismiss';

/** Creates one unstarted timer per timed step. */
export function createTimers(steps: Step[]): StepTimer[] {
  return steps.flatMap(({ label, timerSeconds }, stepIndex) => {
    if (timerSeconds === null) return [];
    const durationMs = timerSeconds * SECOND_MS;
    return {
      stepIndex,
      name: label,
      initialDurationMs: durationMs,
      durationMs,
      state: { status: 'unstarted' },
    };
  });
}

export function getRemainingMs({ state, durationMs }: StepTimer, time: number): number {
  if (state.status === 'running') return Math.max(0, state.endTime - time);
  if (state.status === 'paused') return state.remainingMs;
  return state.status === 'expired' || state.status === 'dismissed' ? 0 : durationMs;
}

/** Returns when a running or scheduled timer expires, and null for any other. */
export function getPendingEndTime({ state, durationMs }: StepTimer): number | null {
  if (state.status === 'scheduled') return state.startTime + durationMs;
  return state.status === 'running' ? state.endTime : null;
}

export function isTimerPending(timer: StepTimer): boolean {
  return getPendingEndTime(timer) !== null;
}

export function wasTimerStarted({ state }: StepTimer): boolean {
  return state.status !== 'unstarted' && state.status !== 'scheduled';
}

/** Whether the timer is shown outside its own step. */
export function isTimerActive({ state }: StepTimer): boolean {
  return ['scheduled', 'running', 'paused', 'expired'].includes(state.status);
}

/** Adds a minute. A finished timer runs again for that minute. */
function extendTimer(timer: StepTimer, time: number): StepTimer {
  const { state } = timer;
  const durationMs = timer.durationMs + MINUTE_MS;
  switch (state.status) {
    case 'running':
      return { ...timer, durationMs, state: { ...state, endTime: state.endTime + MINUTE_MS } };
    case 'paused':
      return {
        ...timer,
        durationMs,
        state: { ...state, remainingMs: state.remainingMs + MINUTE_MS },
      };
    case 'expired':
    case 'dismissed':
      return {
        ...timer,
        durationMs: MINUTE_MS,
        state: { status: 'running', endTime: time + MINUTE_MS },
      };
    default:
      return { ...timer, durationMs };
  }
}

export function applyTimerCommand(
  timer: StepTimer,
  command: TimerCommand,
  time: number,
): StepTimer {
  switch (command) {
    case 'start':
      return {
        ...timer,
        state: { status: 'running', endTime: time + getRemainingMs(timer, time) },
      };
    case 'pause':
      // A tap can arrive after the expiry and before the button has re-rendered.
      if (timer.state.status === 'expired') return timer;
      return { ...timer, state: { status: 'paused', remainingMs: getRemainingMs(timer, time) } };
    case 'reset':
      return { ...timer, durationMs: timer.initialDurationMs, state: { status: 'reset' } };
    case 'dismiss':
      return { ...timer, state: { status: 'dismissed' } };
    case 'extend':
      return extendTimer(timer, time);
  }
}

/** Applies the start and the expiry that are due at `time`. Returns `timer` itself if none is. */
export function advanceTimer(timer: StepTimer, time: number): StepTimer {
  const endTime = getPendingEndTime(timer);
  if (endTime === null) return timer;
  if (time >= endTime) return { ...timer, state: { status: 'expired', endTime } };
  const isStartDue = timer.state.status === 'scheduled' && time >= timer.state.startTime;
  return isStartDue ? { ...timer, state: { status: 'running', endTime } } : timer;
}
