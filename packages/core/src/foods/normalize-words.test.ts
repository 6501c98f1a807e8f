import { expect, test } from 'vitest';
import { normalizeWords } from './normalize-words.ts';

test('ignores case, accents and punctuation', () => {
  expect(normalizeWords(' Jalapeño-Lime Za’atar! ')).toEqual(['jalapeno', 'lime', 'zaatar']);
});

test.each([
  ['tomatoes', 'tomato'],
  ['leaves', 'leaf'],
  ['olives', 'olive'],
  ['chives', 'chive'],
  ['anchovies', 'anchovy'],
  ['cookies', 'cookie'],
  ['brownies', 'brownie'],
  ['cheeses', 'cheese'],
  ['radishes', 'radish'],
  ['kiwis', 'kiwi'],
  ['zucchinis', 'zucchini'],
])('singularizes %s to %s', (word, expected) => {
  expect(normalizeWords(word)).toEqual([expected]);
});

test.each(['hummus', 'couscous', 'asparagus', 'molasses', 'bass', 'pasta', 'feta'])(
  'leaves %s unchanged',
  (word) => {
    expect(normalizeWords(word)).toEqual([word]);
  },
);

test.each(['chile', 'chiles', 'chilli', 'chillies', 'chilies'])('spells %s as chili', (word) => {
  expect(normalizeWords(word)).toEqual(['chili']);
});

test('keeps non-Latin words', () => {
  expect(normalizeWords('Молоко 豆腐')).toEqual(['молоко', '豆腐']);
});
