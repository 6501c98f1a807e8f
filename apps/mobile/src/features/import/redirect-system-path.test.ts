import { redirectSystemPath } from './redirect-system-path.ts';

test('a share that launches the app starts at Home', () => {
  expect(redirectSystemPath({ path: 'weeknight://expo-sharing', initial: true })).toBe('/');
});

test('a share to the running app causes no navigation of its own', () => {
  expect(redirectSystemPath({ path: 'weeknight://expo-sharing', initial: false })).toBeNull();
});

test('any other link is unchanged', () => {
  expect(redirectSystemPath({ path: 'weeknight://invite/A', initial: false })).toBe(
    'weeknight://invite/A',
  );
});
