import {
  type CookSession,
  createCookSession,
  findTimer,
  getSteps,
  listExpiredTimers,
} from '@weeknight/core/cooking/cook-session.ts';
import { findBlockingTimer } from '@weeknight/core/cooking/find-blocking-timer.ts';
import { getPendingEndTime } from '@weeknight/core/cooking/step-timer.ts';
import { STRATEGY_NAMES } from '@weeknight/core/recipes/recipe.ts';
import { buildTimeline } from '@weeknight/core/recipes/timeline.ts';
import { createCookActor } from '@weeknight/core/cooking/cook-machine.ts';
import { CONTENT_DIRECTORY } from '@weeknight/server/catalog/content-directory.ts';
import { loadContent } from '@weeknight/server/catalog/load-content.ts';
import { describe, expect, it } from 'vitest';

const recipes = await loadContent(CONTENT_DIRECTORY);

/**
 * Cooks by right winks alone. The cook waits while the step says so, works for its hands-on time
 * divided by `pace`, and winks once for each ringing timer.
 */
function cookByWinks(input: CookSession, pace: number) {
  const actor = createCookActor(input).start();
  const getSession = () => actor.getSnapshot().context;
  const timerSpans = new Map<number, { startTime: number; endTime: number }>();
  let time = 0;
  const sendWink = () => actor.send({ type: 'wink', direction: 'next', time });
  actor.subscribe(({ context }) => {
    for (const { stepIndex, state, durationMs } of context.timers) {
      if (!('endTime' in state)) continue;
      timerSpans.set(stepIndex + 1, { startTime: state.endTime - durationMs, ...state });
    }
  });

  function waitUntil(endTime: number): void {
    while (time < endTime) {
      time = Math.min(
        ...getSession().timers.map((timer) => getPendingEndTime(timer) ?? Infinity),
        endTime,
      );
      actor.send({ type: 'advanceTimers', time });
      if (listExpiredTimers(getSession()).length > 0) sendWink();
    }
  }

  actor.send({ type: 'enableHandsFree', time });
  sendWink();
  for (const { order, activeSeconds } of getSteps(input)) {
    const blockingTimer = findBlockingTimer(getSession(), order - 1);
    if (blockingTimer) waitUntil(getPendingEndTime(blockingTimer)!);
    const minSeconds = findTimer(input, order - 1) ? 10 : 0;
    waitUntil(time + Math.max(minSeconds, activeSeconds / pace) * 1000);
    sendWink();
  }
  return { session: getSession(), timerSpans };
}

describe.each([
  { pace: 1, servings: 4 },
  { pace: 0.5, servings: 4 },
  { pace: 1, servings: 12 },
])('every library recipe, by winks at pace $pace for $servings servings', ({ pace, servings }) => {
  const results = recipes.flatMap((recipe) =>
    STRATEGY_NAMES.map((strategyName) => ({
      name: `${recipe.id} ${strategyName}`,
      ...cookByWinks(createCookSession({ recipe, strategyName, servings }, 0), pace),
    })),
  );

  it('runs every timer', () => {
    const failures = results.filter(
      ({ session, timerSpans }) => timerSpans.size !== session.timers.length,
    );

    expect(failures.map(({ name }) => name)).toEqual([]);
  });

  it('starts no timer before the timers that it depends on have ended', () => {
    const earlyStarts = results.flatMap(({ name, session, timerSpans }) => {
      const timedSteps = getSteps(session).filter(({ order }) => timerSpans.has(order));
      return timedSteps.flatMap((step, index) =>
        timedSteps
          .slice(0, index)
          .filter(
            ({ order, equipment }) =>
              step.dependsOn.includes(order) ||
              equipment.some((item) => step.equipment.includes(item)),
          )
          .filter(
            ({ order }) => timerSpans.get(step.order)!.startTime < timerSpans.get(order)!.endTime,
          )
          .map(({ label }) => `${name}: ${step.label} before ${label}`),
      );
    });

    expect(earlyStarts).toEqual([]);
  });

  it('finishes within its timeline divided by the pace', () => {
    const failures = results.filter(({ session }) => {
      const maxSeconds = buildTimeline(getSteps(session)).totalSeconds / pace + 10;
      return (session.finishedAt ?? Infinity) > maxSeconds * 1000;
    });

    expect(failures.map(({ name }) => name)).toEqual([]);
  });
});
