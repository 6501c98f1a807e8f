import { describe, expect, test } from 'vitest';
import { findBlockingTimer } from './find-blocking-timer.ts';
import { createSampleSession, startSampleTimer } from './test/sample-session.ts';

describe('findBlockingTimer', () => {
  test('returns the running timer whose pot the step needs', () => {
    expect(findBlockingTimer(startSampleTimer(0, 0), 2)?.name).toBe('Boil');
  });

  test('ignores a running timer if the step uses other equipment', () => {
    expect(findBlockingTimer(startSampleTimer(0, 0), 1)).toBeUndefined();
  });

  test('ignores an unstarted timer', () => {
    expect(findBlockingTimer(createSampleSession(), 2)).toBeUndefined();
  });

  test("ignores the step's own timer", () => {
    expect(findBlockingTimer(startSampleTimer(2, 0), 2)).toBeUndefined();
  });
});
