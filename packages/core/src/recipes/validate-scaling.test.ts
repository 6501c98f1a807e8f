import { describe, expect, it } from 'vitest';

import { validateSteps } from './test/recipe-file.ts';

describe("a step's amount", () => {
  it.each([
    ['Beat in three quarters of the pecorino.', 'pecorino romano', '75%', '100%'],
    ['Add half the pecorino.', '1 oz pecorino romano', '50%', '25%'],
    ['Add 2 oz pecorino.', 'pecorino romano', '50%', '100%'],
    ['Top with the remaining pecorino.', 'pecorino romano', 'a part', '100%'],
  ])('contradicts "%s" when uses has "%s"', (text, usedLine, statedShare, usedShare) => {
    expect(validateSteps(['4 oz pecorino romano'], { text, uses: [usedLine] })).toContain(
      `quickest: step 1 "Step 1": text takes ${statedShare} of "pecorino romano", but uses gives ${usedShare}`,
    );
  });

  it.each([
    'Stir in half the feta and top with the rest.',
    'Stir in half the feta and top with the remaining feta.',
    'Crumble the feta and stir in half the feta.',
  ])('may be the whole quantity for "%s"', (text) => {
    expect(validateSteps(['4 oz feta'], { text, uses: ['feta'] })).toEqual([]);
  });
});

describe('batches', () => {
  const searStep = { text: 'Sear the tofu.', equipment: ['wok' as const], uses: ['tofu'] };

  it('requires batchServings for food that cooks in a single layer', () => {
    expect(validateSteps(['1 lb tofu'], searStep)).toEqual([
      'quickest: step 1 "Step 1": the food cooks in a single layer, so the step needs batchServings or continuesBatch',
    ]);
  });

  it('accepts a batch count in the text instead', () => {
    const step = { ...searStep, text: 'Sear the tofu in two batches.' };

    expect(validateSteps(['1 lb tofu'], step)).toEqual([]);
  });

  it("rejects batchServings below the recipe's servings", () => {
    expect(validateSteps(['1 lb tofu'], { ...searStep, batchServings: 3 })).toEqual([
      `quickest: step 1 "Step 1": batchServings (3) is below the recipe's servings (4); state the batches in the text`,
    ]);
  });

  it("accepts batchServings equal to the recipe's servings", () => {
    expect(validateSteps(['1 lb tofu'], { ...searStep, batchServings: 4 })).toEqual([]);
  });

  it('rejects one timer for two batches', () => {
    const step = { ...searStep, text: 'Sear the tofu in two batches.', timerSeconds: 300 };

    expect(validateSteps(['1 lb tofu'], step)).toEqual([
      'quickest: step 1 "Step 1": one timer cannot cover 2 batches; add timerSeconds to activeSeconds',
    ]);
  });

  it('rejects continuesBatch without an earlier batch in the pan', () => {
    expect(validateSteps(['1 lb tofu'], { ...searStep, continuesBatch: true })).toEqual([
      'quickest: step 1 "Step 1": continuesBatch needs a batch in the previous step with the same pan',
    ]);
  });
});
