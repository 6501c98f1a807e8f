import { describe, expect, test } from 'vitest';
import {
  advanceTimer,
  applyTimerCommand,
  getRemainingMs,
  type StepTimer,
  type TimerCommand,
} from './step-timer.ts';

const TIMER: StepTimer = {
  stepIndex: 0,
  name: 'Pasta',
  initialDurationMs: 480_000,
  durationMs: 480_000,
  state: { status: 'unstarted' },
};

function applyCommands(...commands: [command: TimerCommand, time: number][]) {
  return commands.reduce(
    (timer, [command, time]) => applyTimerCommand(advanceTimer(timer, time), command, time),
    TIMER,
  );
}

describe('a 480-second timer', () => {
  test('has 180 seconds left 300 seconds after its start', () => {
    expect(getRemainingMs(applyCommands(['start', 0]), 300_000)).toBe(180_000);
  });

  test('does not count down while paused', () => {
    expect(getRemainingMs(applyCommands(['start', 0], ['pause', 80_000]), 900_000)).toBe(400_000);
  });

  test('resumes with the time that was left', () => {
    expect(applyCommands(['start', 0], ['pause', 80_000], ['start', 200_000]).state).toEqual({
      status: 'running',
      endTime: 600_000,
    });
  });

  test('ends a minute later when extended while running', () => {
    expect(applyCommands(['start', 0], ['extend', 10_000]).state).toEqual({
      status: 'running',
      endTime: 540_000,
    });
  });

  test('stays paused when extended while paused', () => {
    expect(applyCommands(['start', 0], ['pause', 80_000], ['extend', 90_000]).state).toEqual({
      status: 'paused',
      remainingMs: 460_000,
    });
  });

  test('runs for a full minute when extended long after it expired', () => {
    expect(applyCommands(['start', 0], ['extend', 900_000]).state).toEqual({
      status: 'running',
      endTime: 960_000,
    });
  });

  test('loses its extensions when reset', () => {
    expect(
      getRemainingMs(applyCommands(['start', 0], ['extend', 1000], ['reset', 2000]), 3000),
    ).toBe(480_000);
  });

  test.each([
    { time: 29_999, expected: { status: 'scheduled', startTime: 30_000 } },
    { time: 100_000, expected: { status: 'running', endTime: 510_000 } },
    { time: 510_000, expected: { status: 'expired', endTime: 510_000 } },
  ])('scheduled for 30 seconds is $expected.status at $time ms', ({ time, expected }) => {
    expect(
      advanceTimer({ ...TIMER, state: { status: 'scheduled', startTime: 30_000 } }, time).state,
    ).toEqual(expected);
  });
});
