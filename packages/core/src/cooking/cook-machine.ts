import {
  advanceTimers,
  commandTimer,
  completeStep,
  finishSession,
  getSteps,
  listExpiredTimers,
  type CookSession,
} from './cook-session.ts';
import {
  cancelScheduledStart,
  dismissExpiredTimers,
  startScheduledTimer,
  undoAutoStart,
  updateAutoStart,
} from './hands-free-timers.ts';
import { isTimerActive, type TimerCommand } from './step-timer.ts';
import {
  assign,
  createActor,
  raise,
  setup,
  type Actor,
  type Snapshot,
  type SnapshotFrom,
} from 'xstate';

export type Direction = 'next' | 'back';

export type CookEvent =
  | { type: 'next' }
  | { type: 'back' }
  | { type: 'wink'; direction: Direction }
  | { type: 'setSuspended'; isSuspended: boolean }
  | { type: 'setCheckedIngredients'; keys: string[] }
  | { type: 'openStep'; stepIndex: number }
  | { type: 'enableHandsFree' }
  | { type: 'disableHandsFree' }
  | { type: 'commandTimer'; stepIndex: number; command: TimerCommand }
  | { type: 'advanceTimers' };

/** Every event carries the clock's `time`, which keeps the machine deterministic. */
const cookMachine = setup({
  types: {} as { context: CookSession; input: CookSession; events: CookEvent & { time: number } },
  guards: {
    hasNextStep: ({ context }) => context.stepIndex < getSteps(context).length - 1,
    isAutoStartOutdated: ({ context, event }) => updateAutoStart(context, event.time) !== context,
    hasPreviousStep: ({ context }) => context.stepIndex > 0,
    hasExpiredTimer: ({ context }) => listExpiredTimers(context).length > 0,
  },
  actions: {
    incrementStep: assign({ stepIndex: ({ context }) => context.stepIndex + 1 }),
    decrementStep: assign({ stepIndex: ({ context }) => context.stepIndex - 1 }),
    enableHandsFree: assign({
      isHandsFree: true,
      // Reopening Cook Mode sends the event again.
      firstHandsFreeIndex: ({ context }) =>
        context.isHandsFree ? context.firstHandsFreeIndex : context.stepIndex,
    }),
    disableHandsFree: assign({ isHandsFree: false }),
    advanceTimers: assign(({ context, event }) => advanceTimers(context, event.time)),
    completeStep: assign(({ context, event }) => completeStep(context, event.time)),
    finishSession: assign(({ context, event }) => finishSession(context, event.time)),
    updateAutoStart: assign(({ context, event }) => updateAutoStart(context, event.time)),
    cancelScheduledStart: assign(({ context }) => cancelScheduledStart(context)),
    startScheduledTimer: assign(({ context, event }) => startScheduledTimer(context, event.time)),
    undoAutoStart: assign(({ context, event }) => undoAutoStart(context, event.time)),
    dismissExpiredTimers: assign(({ context, event }) => dismissExpiredTimers(context, event.time)),
  },
}).createMachine({
  id: 'cook',
  context: ({ input }) => input,
  initial: 'preparing',
  states: {
    preparing: {
      on: {
        next: { target: 'cooking', actions: assign({ advancedAt: ({ event }) => event.time }) },
      },
    },
    cooking: {
      always: { guard: 'isAutoStartOutdated', actions: 'updateAutoStart' },
      on: {
        next: [
          {
            guard: 'hasNextStep',
            actions: ['startScheduledTimer', 'completeStep', 'incrementStep'],
          },
          {
            target: 'finishing',
            actions: ['startScheduledTimer', 'completeStep', 'finishSession'],
          },
        ],
        back: [
          {
            guard: 'hasPreviousStep',
            actions: ['cancelScheduledStart', 'decrementStep', 'undoAutoStart'],
          },
          { target: 'preparing', actions: 'cancelScheduledStart' },
        ],
      },
    },
    // No event ends the session, so that a wink cannot.
    finishing: {
      exit: assign({ finishedAt: null }),
      on: { back: { target: 'cooking', actions: 'undoAutoStart' } },
    },
  },
  on: {
    wink: [
      { guard: 'hasExpiredTimer', actions: 'dismissExpiredTimers' },
      { actions: raise(({ event }) => ({ type: event.direction, time: event.time })) },
    ],
    setSuspended: {
      actions: [assign({ isSuspended: ({ event }) => event.isSuspended }), 'advanceTimers'],
    },
    setCheckedIngredients: {
      actions: assign({ checkedIngredientKeys: ({ event }) => event.keys }),
    },
    openStep: {
      target: '.cooking',
      actions: ['cancelScheduledStart', assign({ stepIndex: ({ event }) => event.stepIndex })],
    },
    enableHandsFree: { actions: 'enableHandsFree' },
    disableHandsFree: { actions: ['disableHandsFree', 'cancelScheduledStart'] },
    advanceTimers: { actions: 'advanceTimers' },
    commandTimer: {
      actions: assign(({ context, event }) =>
        commandTimer(context, event.stepIndex, event.command, event.time),
      ),
    },
  },
});

export type CookActor = Actor<typeof cookMachine>;
export type CookSnapshot = SnapshotFrom<typeof cookMachine>;

/** False for a session that was only opened. */
export function hasProgress({ value: phase, context: session }: CookSnapshot): boolean {
  return (
    phase !== 'preparing' ||
    session.timers.some(isTimerActive) ||
    session.checkedIngredientKeys.length > 0
  );
}

/** Creates an unstarted actor for `session`, in the state of a persisted `snapshot` if one is given. */
export function createCookActor(session: CookSession, snapshot?: Snapshot<unknown>): CookActor {
  return createActor(cookMachine, { input: session, snapshot });
}
