// Installs the mock of expo-linking that the screen tests also use.
import 'expo-router/testing-library';
import { redirectSystemPath } from './redirect-system-path.ts';

const ROOT_URL = 'weeknight:///';
const linking = jest.requireMock('expo-linking');

// ExpoLinkingModule.kt holds the latest intent's URL until it is cleared.
function receiveIntent(url: string | null) {
  jest.spyOn(linking, 'getLinkingURL').mockReturnValue(url);
  jest.spyOn(linking, 'clearInitialURL').mockImplementation(() => receiveIntent(null));
}

beforeEach(() => receiveIntent(null));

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

test('a link that recreates a killed task opens its route', () => {
  receiveIntent('weeknight://invite/A');
  expect(redirectSystemPath({ path: ROOT_URL, initial: true })).toBe('weeknight://invite/A');
});

test('a recreated activity does not open an earlier link again', () => {
  receiveIntent('weeknight://invite/A');
  redirectSystemPath({ path: 'weeknight://invite/A', initial: false });
  expect(redirectSystemPath({ path: ROOT_URL, initial: true })).toBe(ROOT_URL);
});
