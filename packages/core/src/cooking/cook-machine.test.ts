import { describe, expect, test } from 'vitest';
import { createCookSession, findTimer } from './cook-session.ts';
import { SAMPLE_RECIPE } from './test/sample-recipe.ts';
import { createCookActor, type CookEvent } from './cook-machine.ts';

type TimedEvent = [seconds: number, event: CookEvent];

const NEXT = { type: 'next' } as const;
const BACK = { type: 'back' } as const;
const WINK = { type: 'wink', direction: 'next' } as const;
const SUSPEND = { type: 'setSuspended', isSuspended: true } as const;
const ADVANCE_TIMERS = { type: 'advanceTimers' } as const;
const ENABLE_HANDS_FREE = { type: 'enableHandsFree' } as const;

/** Opens the first step at time 0, then sends `events`. */
function runMachine(...events: TimedEvent[]) {
  const input = createCookSession(
    { recipe: SAMPLE_RECIPE, strategyName: 'quickest', servings: 4 },
    0,
  );
  const actor = createCookActor(input).start();
  actor.send({ ...NEXT, time: 0 });
  for (const [seconds, event] of events) actor.send({ ...event, time: seconds * 1000 });
  const { value: phase, context } = actor.getSnapshot();
  return {
    phase,
    stepIndex: context.stepIndex,
    finishedAt: context.finishedAt,
    getTimerState: (stepIndex: number) => findTimer(context, stepIndex)?.state,
  };
}

function runHandsFree(...events: TimedEvent[]) {
  return runMachine([0, ENABLE_HANDS_FREE], ...events);
}

describe('by touch', () => {
  test('back from the first step returns to the preparation page', () => {
    expect(runMachine([1, BACK]).phase).toBe('preparing');
  });

  test('next from the last step reaches the finish page', () => {
    expect(runMachine([1, { type: 'openStep', stepIndex: 3 }], [2, NEXT]).phase).toBe('finishing');
  });

  test('a pause just after the expiry leaves the timer expired', () => {
    const { getTimerState } = runMachine(
      [0, { type: 'commandTimer', stepIndex: 0, command: 'start' }],
      [480.1, ADVANCE_TIMERS],
      [480.1, { type: 'commandTimer', stepIndex: 0, command: 'pause' }],
    );

    expect(getTimerState(0)?.status).toBe('expired');
  });

  test('no timer starts by itself', () => {
    expect(runMachine([100, ADVANCE_TIMERS], [100, NEXT]).getTimerState(0)).toEqual({
      status: 'unstarted',
    });
  });
});

describe('a timer that expired at 480 seconds', () => {
  const START = { type: 'commandTimer', stepIndex: 0, command: 'start' } as const;

  test.each([
    { seconds: 4080, expectedStatus: 'expired' },
    { seconds: 4081, expectedStatus: 'dismissed' },
  ])('is $expectedStatus at $seconds seconds', ({ seconds, expectedStatus }) => {
    const { getTimerState } = runMachine([0, START], [seconds, ADVANCE_TIMERS]);

    expect(getTimerState(0)?.status).toBe(expectedStatus);
  });

  test('is the finish time of a session that is tapped through a day later', () => {
    const taps = [0, 1, 2, 3].map((seconds): TimedEvent => [86_400 + seconds, NEXT]);

    expect(runMachine([0, START], [86_400, ADVANCE_TIMERS], ...taps).finishedAt).toBe(480_000);
  });

  test('waits for the wink of a hands-free cook', () => {
    const { getTimerState } = runHandsFree([0, START], [54_000, ADVANCE_TIMERS]);

    expect(getTimerState(0)?.status).toBe('expired');
  });

  test('is dismissed when a hands-free session is suspended 15 hours later', () => {
    const { getTimerState } = runHandsFree([0, START], [54_000, SUSPEND]);

    expect(getTimerState(0)?.status).toBe('dismissed');
  });
});

describe('a session that is on its third step at 120 seconds', () => {
  test.each([
    { description: 'done at once', times: [180, 185], expectedSeconds: 185 },
    { description: 'tapped through a day later', times: [86_400, 86_401], expectedSeconds: 120 },
    { description: 'done a day later', times: [86_400, 86_700], expectedSeconds: 86_700 },
  ])(
    'is finished at $expectedSeconds seconds if the rest is $description',
    ({ times, expectedSeconds }) => {
      const events = [60, 120, ...times].map((seconds): TimedEvent => [seconds, NEXT]);

      expect(runMachine(...events).finishedAt).toBe(expectedSeconds * 1000);
    },
  );
});

describe('hands-free, on a step with 30 active seconds and a 480-second timer', () => {
  test('the timer starts after the active seconds', () => {
    expect(runHandsFree([30, ADVANCE_TIMERS]).getTimerState(0)).toEqual({
      status: 'running',
      endTime: 510_000,
    });
  });

  test('next starts the timer at once', () => {
    expect(runHandsFree([10, NEXT]).getTimerState(0)).toEqual({
      status: 'running',
      endTime: 490_000,
    });
  });

  test('back within five seconds cancels that start and restarts the delay', () => {
    expect(runHandsFree([10, NEXT], [15, BACK]).getTimerState(0)).toEqual({
      status: 'scheduled',
      startTime: 45_000,
    });
  });

  test('back after six seconds keeps the timer running', () => {
    expect(runHandsFree([10, NEXT], [16, BACK]).getTimerState(0)).toEqual({
      status: 'running',
      endTime: 490_000,
    });
  });

  test('next and back do not affect a timer that was already running', () => {
    expect(runHandsFree([30, ADVANCE_TIMERS], [40, NEXT], [41, BACK]).getTimerState(0)).toEqual({
      status: 'running',
      endTime: 510_000,
    });
  });

  test.each([
    { command: 'pause', expectedStatus: 'paused' },
    { command: 'reset', expectedStatus: 'reset' },
  ] as const)('a $expectedStatus timer does not start by itself', ({ command, expectedStatus }) => {
    const { getTimerState } = runHandsFree(
      [30, ADVANCE_TIMERS],
      [40, { type: 'commandTimer', stepIndex: 0, command }],
      [50, NEXT],
      [60, BACK],
    );

    expect(getTimerState(0)?.status).toBe(expectedStatus);
  });

  test.each<CookEvent>([
    BACK,
    SUSPEND,
    { type: 'disableHandsFree' },
    { type: 'openStep', stepIndex: 1 },
  ])('$type cancels the scheduled start', (event) => {
    expect(runHandsFree([10, event]).getTimerState(0)).toEqual({ status: 'unstarted' });
  });

  test('next after less than ten seconds does not start it', () => {
    expect(runHandsFree([9, NEXT]).getTimerState(0)).toEqual({ status: 'unstarted' });
  });

  test('a wink while it rings dismisses it', () => {
    expect(runHandsFree([510, ADVANCE_TIMERS], [511, WINK]).getTimerState(0)).toEqual({
      status: 'dismissed',
    });
  });

  test('a wink while it rings stays on the step', () => {
    expect(runHandsFree([510, ADVANCE_TIMERS], [511, WINK]).stepIndex).toBe(0);
  });

  test('reopening Cook Mode while reading ahead starts no later timer', () => {
    const { getTimerState } = runHandsFree([2, WINK], [4, WINK], [6, ENABLE_HANDS_FREE]);

    expect(getTimerState(2)).toEqual({ status: 'unstarted' });
  });

  test('skipping it keeps a later timer from starting', () => {
    const { getTimerState } = runHandsFree(
      [2, WINK],
      [4, WINK],
      [100, ADVANCE_TIMERS],
      [100, WINK],
    );

    expect(getTimerState(2)).toEqual({ status: 'unstarted' });
  });
});

describe('hands-free, on a step with 5 active seconds whose pot is busy until 510 seconds', () => {
  const reachStep: TimedEvent[] = [
    [30, ADVANCE_TIMERS],
    [31, WINK],
    [90, WINK],
    [120, WINK],
  ];

  test('the timer waits', () => {
    expect(runHandsFree(...reachStep, [500, ADVANCE_TIMERS]).getTimerState(3)).toEqual({
      status: 'unstarted',
    });
  });

  test("the timer waits while the pot's timer rings", () => {
    expect(runHandsFree(...reachStep, [600, ADVANCE_TIMERS]).getTimerState(3)).toEqual({
      status: 'unstarted',
    });
  });

  test("the timer starts ten seconds after the pot's timer is dismissed", () => {
    expect(runHandsFree(...reachStep, [510, ADVANCE_TIMERS], [600, WINK]).getTimerState(3)).toEqual(
      {
        status: 'scheduled',
        startTime: 610_000,
      },
    );
  });

  test("the timer waits again if the pot's timer is extended", () => {
    const { getTimerState } = runHandsFree(
      ...reachStep,
      [510, ADVANCE_TIMERS],
      [511, WINK],
      [515, { type: 'commandTimer', stepIndex: 0, command: 'extend' }],
    );

    expect(getTimerState(3)).toEqual({ status: 'unstarted' });
  });

  test('the timer does not start while Cook Mode is closed', () => {
    const { getTimerState } = runHandsFree(...reachStep, [200, SUSPEND], [510, ADVANCE_TIMERS]);

    expect(getTimerState(3)).toEqual({ status: 'unstarted' });
  });
});
