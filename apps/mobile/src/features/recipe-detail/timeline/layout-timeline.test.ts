import type { Recipe, Step } from '@weeknight/core/recipes/recipe.ts';
import { buildTimeline } from '@weeknight/core/recipes/timeline.ts';
import { startClient } from '../../../test/render-app.tsx';
import { layoutTimeline, type ChartBar } from './layout-timeline.ts';

/** Lays out `steps` at 200 points and returns each row as lanes of "label placement". */
function layoutSteps(...steps: Partial<Step>[]) {
  const defaults: Omit<Step, 'order'> = {
    label: 'Stir',
    text: '',
    activeSeconds: 60,
    timerSeconds: null,
    equipment: ['wok'],
    ingredients: [],
    dependsOn: [],
  };
  const timeline = buildTimeline(
    steps.map((step, index) => ({ ...defaults, order: index + 1, ...step })),
  );
  return Object.fromEntries(
    layoutTimeline(timeline, { width: 200, fontScale: 1 }).map(({ title, lanes }) => [
      title,
      lanes.map((lane) => lane.map(({ entry, label }) => `${entry.step.label} ${label.placement}`)),
    ]),
  );
}

function isLegible(lane: ChartBar[], width: number) {
  const edges = [
    0,
    ...lane.flatMap(({ start, end, label }) => [
      Math.min(start, label.start),
      Math.max(end, label.end),
    ]),
    width,
  ];
  const hasNoOverlap = edges.every((edge, index) => edge >= (edges[index - 1] ?? 0));
  return (
    hasNoOverlap &&
    lane.every(({ entry, label }) => label.end - label.start > 6 * entry.step.label.length)
  );
}

test('a label goes inside the part of its bar that fits it', () => {
  expect(
    layoutSteps({ label: 'Sear', activeSeconds: 300 }, { label: 'Simmer', timerSeconds: 300 }),
  ).toEqual({ Wok: [['Sear active', 'Simmer timer']] });
});

test('a label that would cover the next bar moves that bar to a new lane', () => {
  expect(layoutSteps({ label: 'Garlic' }, { label: 'Simmer', timerSeconds: 900 })).toEqual({
    Wok: [['Garlic after'], ['Simmer timer']],
  });
});

test('the label of a short last step goes before its bar', () => {
  expect(layoutSteps({ label: 'Braise', timerSeconds: 14_400 }, { label: 'Serve' })).toEqual({
    Wok: [['Braise timer'], ['Serve before']],
  });
});

test('a step without equipment goes in the Counter row', () => {
  expect(layoutSteps({ label: 'Serve', equipment: [] })).toEqual({ Counter: [['Serve active']] });
});

test.each([182, 252, 292])(
  'no label in the catalog overlaps or is cut off at %i points',
  async (width) => {
    const { client } = await startClient({ isSubscribed: true });
    const recipes = client.store.getState().catalog as Recipe[];

    const illegibleRecipes = recipes.filter(({ strategies }) =>
      Object.values(strategies)
        .flatMap(({ steps }) => layoutTimeline(buildTimeline(steps), { width, fontScale: 1 }))
        .some(({ lanes }) => !lanes.every((lane) => isLegible(lane, width))),
    );

    expect(recipes).not.toHaveLength(0);
    expect(illegibleRecipes.map(({ id }) => id)).toEqual([]);
  },
);
