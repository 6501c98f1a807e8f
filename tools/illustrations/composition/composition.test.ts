import { expect, test } from 'vitest';
import { loadComposition, parseComposition } from './composition.ts';

function parseLayer(layerYaml: string) {
  return parseComposition(`
    backdrop: { color: sage, texture: plaster }
    napkin: { color: red, pattern: ticking }
    vessel: { type: plate, color: white, finish: plain }
    props: []
    layers: [${layerYaml}]
  `).layers[0];
}

test('reads a hexadecimal color as a number', () => {
  expect(parseLayer('{ place: shrimp, color: 0xff8000 }')).toEqual({
    place: 'shrimp',
    color: 0xff8000,
  });
});

test.each([
  ['an unknown food', '{ place: shrimps }', 'layers[0].place has the unknown value "shrimps"'],
  ['an unknown food in a mix', '{ heap: { ryce: 1 } }', 'heap has the unknown food "ryce"'],
  ['an oversized count', '{ scatter: { pea: 5000 } }', 'pea must be an integer from 1 to 1000'],
  ['a misspelled field', '{ pour: tomato, raduis: 100 }', 'raduis'],
  ['an unknown layer type', '{ sprinkle: sesame }', 'layers[0] must have one of the keys place'],
  [
    'an invalid layer in a group',
    '{ copies: [[0, 0, 0]], group: [{ pour: tea }] }',
    'group[0].pour',
  ],
])('rejects %s', (_, layerYaml, expectedMessage) => {
  expect(() => parseLayer(layerYaml)).toThrow(expectedMessage);
});

test('names the file that cannot be loaded', () => {
  expect(() => loadComposition('no-such-dish')).toThrow(/Cannot load .*no-such-dish\.yaml/);
});
