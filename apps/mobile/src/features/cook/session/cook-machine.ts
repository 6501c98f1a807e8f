import {
  advanceTimers,
  getSteps,
  updateTimer,
  type CookSession,
} from '@weeknight/core/cooking/cook-session.ts';
import {
  cancelScheduledStart,
  dismissExpiredTimers,
  scheduleAutoStart,
  startScheduledTimer,
  undoAutoStart,
} from '@weeknight/core/cooking/hands-free-timers.ts';
import { applyTimerCommand, type TimerCommand } from '@weeknight/core/cooking/step-timer.ts';
import { assign, setup, type Actor, type SnapshotFrom } from 'xstate';

export type CookEvent =
  | { type: 'next' }
  | { type: 'back' }
  | { type: 'openStep'; stepIndex: number }
  | { type: 'enableHandsFree' }
  | { type: 'disableHandsFree' }
  | { type: 'commandTimer'; stepIndex: number; command: TimerCommand }
  | { type: 'advanceTimers' };

/** Every event carries the clock's `time`, which keeps the machine deterministic. */
export const cookMachine = setup({
  types: {} as { context: CookSession; input: CookSession; events: CookEvent & { time: number } },
  guards: {
    hasNextStep: ({ context }) => context.stepIndex < getSteps(context).length - 1,
    hasPreviousStep: ({ context }) => context.stepIndex > 0,
  },
  actions: {
    incrementStep: assign({ stepIndex: ({ context }) => context.stepIndex + 1 }),
    decrementStep: assign({ stepIndex: ({ context }) => context.stepIndex - 1 }),
    enableHandsFree: assign({ isHandsFree: true }),
    disableHandsFree: assign({ isHandsFree: false }),
    advanceTimers: assign(({ context, event }) => advanceTimers(context, event.time)),
    scheduleAutoStart: assign(({ context, event }) => scheduleAutoStart(context, event.time)),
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
    preparing: { on: { next: 'cooking' } },
    cooking: {
      entry: 'scheduleAutoStart',
      on: {
        next: [
          {
            guard: 'hasNextStep',
            target: 'cooking',
            reenter: true,
            actions: ['dismissExpiredTimers', 'startScheduledTimer', 'incrementStep'],
          },
          { target: 'finishing', actions: ['dismissExpiredTimers', 'startScheduledTimer'] },
        ],
        back: [
          {
            guard: 'hasPreviousStep',
            target: 'cooking',
            reenter: true,
            actions: [
              'dismissExpiredTimers',
              'cancelScheduledStart',
              'decrementStep',
              'undoAutoStart',
            ],
          },
          { target: 'preparing', actions: ['dismissExpiredTimers', 'cancelScheduledStart'] },
        ],
        enableHandsFree: { actions: ['enableHandsFree', 'scheduleAutoStart'] },
      },
    },
    // No event ends the session, so that a wink cannot.
    finishing: {
      on: {
        back: { target: 'cooking', actions: 'undoAutoStart' },
        next: { actions: 'dismissExpiredTimers' },
      },
    },
  },
  on: {
    openStep: {
      target: '.cooking',
      actions: ['cancelScheduledStart', assign({ stepIndex: ({ event }) => event.stepIndex })],
    },
    enableHandsFree: { actions: 'enableHandsFree' },
    disableHandsFree: { actions: ['disableHandsFree', 'cancelScheduledStart'] },
    advanceTimers: { actions: 'advanceTimers' },
    commandTimer: {
      actions: assign(({ context, event }) =>
        updateTimer(context, event.stepIndex, (timer) =>
          applyTimerCommand(timer, event.command, event.time),
        ),
      ),
    },
  },
});

export type CookActor = Actor<typeof cookMachine>;
export type CookSnapshot = SnapshotFrom<typeof cookMachine>;
