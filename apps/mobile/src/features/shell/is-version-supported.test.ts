import { isVersionSupported } from './is-version-supported.ts';

test.each([
  ['1.0.0', '1.0.0', true],
  ['1.10.0', '1.9.0', true],
  ['2.0.0', '1.9.9', true],
  ['1.2', '1.2.0', true],
  ['1.9.0', '1.10.0', false],
  ['1.0.0', '1.0.1', false],
])('version %s with minimum %s is supported: %s', (version, minimumVersion, expected) => {
  expect(isVersionSupported(version, minimumVersion)).toBe(expected);
});
