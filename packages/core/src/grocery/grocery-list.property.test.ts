import * as fc from 'fast-check';
import { test } from 'vitest';
import { HOUR_MS } from '../time/durations.ts';
import { actionArbitrary, HISTORY_RECIPES, runListAction } from './test/list-history.ts';
import { LIST_PROPERTIES } from './test/list-properties.ts';
import { TestList } from './test/test-list.ts';

const HISTORY_COUNT = Number(process.env.LIST_HISTORY_COUNT ?? 150);

const historyArbitrary = fc.array(
  fc.record({
    action: actionArbitrary,
    elapsedDayCount: fc.constantFrom(0, 0, 0, 0, 1, 1, 3),
    utcOffsetHours: fc.constantFrom(-10, 9),
  }),
  { minLength: 5, maxLength: 30, size: 'max' },
);

test.each(Object.entries(LIST_PROPERTIES))('%s', async (_name, assertProperty) => {
  const property = fc.property(
    historyArbitrary,
    fc.constantFrom(...HISTORY_RECIPES),
    (history, otherRecipe) => {
      const device = new TestList();
      for (const { action, elapsedDayCount, utcOffsetHours } of history) {
        device.advanceDays(elapsedDayCount);
        device.utcOffsetMs = utcOffsetHours * HOUR_MS;
        runListAction(device, action);
      }
      assertProperty(device, otherRecipe);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: HISTORY_COUNT });
});
