import { describe, expect, it } from 'vitest';

import type { RecipeFileStep } from './recipe-file-schema.ts';
import { scaleSteps } from './scale-steps.ts';
import { compileWithSteps } from './test/recipe-file.ts';

type FileStep = Partial<RecipeFileStep>;

const SEAR: FileStep = {
  label: 'Sear',
  timerSeconds: 240,
  equipment: ['large skillet'],
  batchServings: 4,
};
const FLIP: FileStep = { ...SEAR, label: 'Flip', batchServings: undefined, continuesBatch: true };

/** Scales the steps of a recipe for 4 to `servings`. */
function scaleTo(servings: number, ...fileSteps: FileStep[]) {
  const { steps } = compileWithSteps(['1 lb tofu'], fileSteps).strategies.quickest;
  return scaleSteps(steps, 4, servings);
}

function listLabels(servings: number, ...fileSteps: FileStep[]) {
  return scaleTo(servings, ...fileSteps).map(({ label, batchNumber }) =>
    batchNumber ? `${label} ${batchNumber}` : label,
  );
}

describe('hands-on time', () => {
  it.each([
    [1, 40],
    [4, 100],
    [12, 260],
  ])('of cutting for %i servings is %i s', (servings, expected) => {
    const [step] = scaleTo(servings, {
      text: 'Dice the onion.',
      activeSeconds: 100,
      equipment: ['cutting board'],
    });

    expect(step?.activeSeconds).toBe(expected);
  });

  it('of stirring over heat does not depend on the servings', () => {
    const [step] = scaleTo(12, { text: 'Stir until fragrant.', equipment: ['wok'] });

    expect(step?.activeSeconds).toBe(60);
  });

  it('grows by a stated prepSeconds', () => {
    expect(scaleTo(12, { activeSeconds: 60, prepSeconds: 50 })[0]?.activeSeconds).toBe(160);
  });
});

describe('a 300 s timer at 12 servings', () => {
  it.each([
    ['Add 2 cups water and bring to a boil.', 720],
    ['Bring a large pot of salted water to a boil.', 300],
    ['Bring to a boil, then simmer until tender.', 300],
  ])('for "%s" is %i s', (text, expected) => {
    const [step] = scaleTo(12, { text, timerSeconds: 300, equipment: ['large pot'] });

    expect(step?.timerSeconds).toBe(expected);
  });
});

describe('batches', () => {
  it('are not needed for the servings that the pan holds', () => {
    expect(listLabels(4, SEAR, FLIP)).toEqual(['Sear', 'Flip']);
  });

  it('each go through every step of the group', () => {
    expect(listLabels(6, SEAR, FLIP)).toEqual(['Sear 1', 'Flip 1', 'Sear 2', 'Flip 2']);
  });

  it('share the amounts equally', () => {
    expect(scaleTo(6, SEAR).map((step) => step.scaleFactor)).toEqual([0.75, 0.75]);
  });

  it('leave the waits to steps that do not need the pan', () => {
    const chop: FileStep = { label: 'Chop', equipment: ['cutting board'] };

    expect(listLabels(8, SEAR, chop, { label: 'Serve' })).toEqual([
      'Sear 1',
      'Chop',
      'Sear 2',
      'Serve',
    ]);
  });

  it('make a dependent step wait for the last one', () => {
    expect(scaleTo(12, SEAR, { dependsOn: ['Sear'] }).at(-1)?.dependsOn).toEqual([3]);
  });

  it.each([
    [2, 'Sear in one batch until brown.', 180],
    [4, 'Sear in two batches until brown.', 360],
    [12, 'Sear in 6 batches until brown.', 1080],
  ])('that the text counts become, for %i servings, "%s"', (servings, text, activeSeconds) => {
    const steps = scaleTo(servings, {
      text: 'Sear in two batches until brown.',
      activeSeconds: 360,
      equipment: ['wok'],
    });

    expect(steps).toMatchObject([{ text, activeSeconds }]);
  });

  it.each(['Preheat the grill to high.', 'Push the beef to one side and cook the peppers.'])(
    'are not derived for "%s"',
    (text) => {
      expect(listLabels(8, { ...SEAR, text, batchServings: undefined })).toEqual(['Sear']);
    },
  );

  it('are derived for steps without batch fields, as in an import', () => {
    const sear = { ...SEAR, text: 'Sear the tofu on one side.', batchServings: undefined };
    const flip = { ...FLIP, text: 'Flip and cook 4 minutes more.', continuesBatch: undefined };

    expect(listLabels(8, sear, flip)).toEqual(['Sear 1', 'Flip 1', 'Sear 2', 'Flip 2']);
  });
});
