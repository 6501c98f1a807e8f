import { describe, expect, test } from 'vitest';
import { findBlockingTimer } from './find-blocking-timer.ts';
import { createSampleSession, startSampleTimer } from './test/sample-session.ts';

describe('findBlockingTimer', () => {
  test('returns the running timer whose pot the next step needs', () => {
    expect(findBlockingTimer({ ...startSampleTimer(0, 0), stepIndex: 1 })?.name).toBe('Boil');
  });

  test('ignores a running timer if the next step uses other equipment', () => {
    expect(findBlockingTimer(startSampleTimer(0, 0))).toBeUndefined();
  });

  test('ignores an unstarted timer', () => {
    expect(findBlockingTimer({ ...createSampleSession(), stepIndex: 1 })).toBeUndefined();
  });

  test("ignores the next step's own timer", () => {
    expect(findBlockingTimer({ ...startSampleTimer(2, 0), stepIndex: 1 })).toBeUndefined();
  });
});
