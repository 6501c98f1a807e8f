import { describe, expect, test } from 'vitest';
import { estimateFinishTime } from './estimate-finish-time.ts';
import { createSampleSession, startSampleTimer } from './test/sample-session.ts';

describe('estimateFinishTime', () => {
  test('equals the total time before the first step', () => {
    expect(estimateFinishTime(createSampleSession(), 0)).toBe(660_000);
  });

  test.each([30_000, 200_000])(
    'is constant while an earlier timer is the bottleneck, at %i ms',
    (time) => {
      expect(estimateFinishTime({ ...startSampleTimer(0, 30_000), stepIndex: 1 }, time)).toBe(
        660_000,
      );
    },
  );

  test('omits a timer that the cook skipped', () => {
    expect(estimateFinishTime({ ...createSampleSession(), stepIndex: 2 }, 0)).toBe(150_000);
  });

  test('keeps a timer that a hands-free cook passed by reading ahead', () => {
    const session = { ...createSampleSession(), isHandsFree: true, stepIndex: 2 };
    expect(estimateFinishTime(session, 0)).toBe(660_000);
  });

  test("is the end of the last step's running timer", () => {
    expect(estimateFinishTime({ ...startSampleTimer(2, 600_000), stepIndex: 2 }, 700_000)).toBe(
      745_000,
    );
  });
});
