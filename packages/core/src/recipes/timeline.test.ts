import { describe, expect, it } from 'vitest';

import type { Step } from './recipe.ts';
import { buildStrategy, buildTimeline } from './timeline.ts';

function createSteps(...steps: Partial<Step>[]): Step[] {
  return steps.map((step, index) => ({
    order: index + 1,
    label: 'Step',
    text: 'Continue.',
    activeSeconds: 60,
    timerSeconds: null,
    equipment: [],
    ingredients: [],
    dependsOn: [],
    ...step,
  }));
}

function getStartSeconds(steps: Step[]) {
  return buildTimeline(steps).entries.map((entry) => entry.startSeconds);
}

describe('buildTimeline', () => {
  it('runs the timer after the active time', () => {
    const { entries } = buildTimeline(createSteps({ activeSeconds: 30, timerSeconds: 480 }));

    expect(entries).toMatchObject([{ startSeconds: 0, activeEndSeconds: 30, endSeconds: 510 }]);
  });

  it('starts an independent step while a timer runs', () => {
    const steps = createSteps(
      { activeSeconds: 30, timerSeconds: 480, equipment: ['large pot'] },
      { equipment: ['cutting board'] },
    );

    expect(getStartSeconds(steps)).toEqual([0, 30]);
  });

  it('waits until all equipment of a step is free', () => {
    const steps = createSteps(
      { activeSeconds: 30, timerSeconds: 480, equipment: ['large pot'] },
      { equipment: ['colander', 'large pot'] },
    );

    expect(getStartSeconds(steps)).toEqual([0, 510]);
  });

  it('waits for the timer of a dependency', () => {
    const steps = createSteps({ activeSeconds: 15, timerSeconds: 600 }, { dependsOn: [1] });

    expect(getStartSeconds(steps)).toEqual([0, 615]);
  });

  it('includes a timer that outlasts the final step in the total', () => {
    const steps = createSteps({ activeSeconds: 30, timerSeconds: 900 }, { activeSeconds: 60 });

    expect(buildTimeline(steps).totalSeconds).toBe(930);
  });

  it('returns an empty timeline for no steps', () => {
    expect(buildTimeline([])).toEqual({ entries: [], totalSeconds: 0 });
  });
});

describe('buildStrategy', () => {
  it('rounds the total time up to a minute', () => {
    expect(buildStrategy(createSteps({ activeSeconds: 61 })).totalMinutes).toBe(2);
  });

  it('counts each washable item once', () => {
    const steps = createSteps(
      { equipment: ['oven', 'sheet pan'] },
      { equipment: ['sheet pan', 'colander'] },
    );

    expect(buildStrategy(steps).equipment).toEqual({ pans: 1, boards: 0, bowls: 1 });
  });
});
