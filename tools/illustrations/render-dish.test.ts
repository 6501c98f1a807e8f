import { expect, test } from 'vitest';
import { loadComposition } from './composition/composition.ts';
import { renderDish } from './render-dish.ts';

function renderSpaghetti(seed: string) {
  return renderDish(loadComposition('burst-tomato-spaghetti'), seed, 48).toBuffer();
}

test('the same seed gives the same pixels', async () => {
  expect(await renderSpaghetti('first')).toEqual(await renderSpaghetti('first'));
});

test('a different seed gives different pixels', async () => {
  expect(await renderSpaghetti('first')).not.toEqual(await renderSpaghetti('second'));
});
