import { act, screen } from '@testing-library/react-native';
import { SAMPLE_LINKS } from '../../../../../dev/fakes/sample-links.ts';
import { pressControl } from '../../test/press-control.ts';
import { renderApp } from '../../test/render-app.tsx';
import { shareText, SUBSCRIBER } from './test/import-actions.ts';

async function shareLink(link: string) {
  await shareText(await renderApp({ session: SUBSCRIBER }), link);
}

test('a page that rejects the server gives a draft without another tap', async () => {
  await shareLink(SAMPLE_LINKS.deviceOnlyPage);
  expect(await screen.findByDisplayValue('Miso Butter Noodles')).toBeOnTheScreen();
});

test('a page that also rejects the device is imported from the in-app browser', async () => {
  await shareLink(SAMPLE_LINKS.browserOnlyPage);
  await screen.findByText('This site only opens in a browser');
  await pressControl('button', 'Open the page');
  await pressControl('button', 'Import this recipe');
  expect(await screen.findByDisplayValue('Miso Butter Noodles')).toBeOnTheScreen();
});

test('the in-app browser stays open when its page has no recipe', async () => {
  await shareLink(SAMPLE_LINKS.pageWithoutRecipe);
  await pressControl('button', 'Open the page');
  await pressControl('button', 'Import this recipe');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Open the whole recipe/);
  expect(screen.getByRole('button', { name: 'Import this recipe' })).toBeOnTheScreen();
});

test('offline, Back from Paste text returns to the waiting link', async () => {
  const app = await renderApp({ session: SUBSCRIBER });
  await act(() => app.fakes.networkMonitor.setOnline(false));
  await shareText(app, SAMPLE_LINKS.video);
  await screen.findByText('You’re offline');
  await pressControl('button', /^Paste text/);
  await pressControl('button', 'Back');
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  await act(() => app.fakes.networkMonitor.setOnline(true));
  expect(await screen.findByDisplayValue('Eggs in Tomato Sauce')).toBeOnTheScreen();
});
