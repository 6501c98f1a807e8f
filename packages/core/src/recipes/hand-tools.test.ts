import { expect, it } from 'vitest';

import { listHandTools } from './hand-tools.ts';

it.each([
  ['Grate in the garlic.', ['grater']],
  ['Zest the lemon.', ['grater']],
  ['Add the garlic, grated, and the salt.', ['grater']],
  ['Snip in the scallions.', ['scissors']],
  ['Peel the carrots.', ['peeler']],
  ['Peel the garlic.', []],
  ['Top with the grated parmesan.', []],
])('lists the tools of "%s"', (text, expected) => {
  expect(listHandTools([{ text }])).toEqual(expected);
});

it('lists a tool of two steps once', () => {
  expect(listHandTools([{ text: 'Snip the bacon.' }, { text: 'Snip the chives.' }])).toEqual([
    'scissors',
  ]);
});
