import { expect, test } from 'vitest';
import { parse } from 'yaml';
import { compositionSchema, loadComposition } from './composition.ts';
import { loadScene } from './scene.ts';

function parseLayer(layerYaml: string) {
  return compositionSchema
    .pick(['layers'])
    .validateSync({ layers: [parse(layerYaml)] }, { strict: true }).layers[0];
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
  ['a food without an amount', '{ heap: rice }', 'heap must map at least one food to an amount'],
  ['an empty mix', '{ scatter: {} }', 'scatter must map at least one food to an amount'],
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

test.each([
  ['composition', loadComposition],
  ['scene', loadScene],
])('names the %s file that cannot be loaded', (_, loadFile) => {
  expect(() => loadFile('missing')).toThrow(/Cannot load .*missing\.yaml/);
});
