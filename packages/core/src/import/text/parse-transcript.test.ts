import { expect, test } from 'vitest';
import { parseTranscript } from './parse-transcript.ts';

const TRANSCRIPT =
  "[Music] hi everyone welcome back so first we're going to melt two tablespoons of butter " +
  'and then add 200 grams of mushrooms now cook the mushrooms for five minutes then season with salt';

test('takes the spoken instructions as steps', () => {
  expect(parseTranscript(TRANSCRIPT)?.stepTexts).toEqual([
    'Melt two tablespoons of butter.',
    'Add 200 grams of mushrooms.',
    'Cook the mushrooms for five minutes.',
    'Season with salt.',
  ]);
});

test('lists each food once, with its spoken amount', () => {
  expect(parseTranscript(TRANSCRIPT)?.ingredientLines).toEqual([
    'two tablespoons of butter',
    '200 grams of mushrooms',
    'salt',
  ]);
});

test('finds no recipe in talk about food', () => {
  expect(
    parseTranscript('I ate two eggs. Then take a look at this bread. Now add butter.'),
  ).toBeNull();
});
