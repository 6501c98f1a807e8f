import { act, fireEvent, screen } from '@testing-library/react-native';
import { Fakes } from '../../../../../dev/fakes/app/fakes.ts';
import { SAMPLE_LINKS } from '../../../../../dev/fakes/sample-links.ts';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, restartApp } from '../../test/render-app.tsx';
import { openDraft, shareText, SUBSCRIBER } from './test/import-actions.ts';

const PAYWALL_HEADING = 'One subscription feeds the whole household';
const BLOG_TITLE = 'Garlic Shrimp Pesto Linguine';

test('acceptance 7: a free user who shares a link sees the Paywall, and no job is created', async () => {
  const fakes = new Fakes(process.env.API_URL!);
  const fetchSpy = jest.spyOn(fakes, 'fetch');
  await shareText(await renderApp({ fakes }), SAMPLE_LINKS.blog);
  expect(await screen.findByText(PAYWALL_HEADING)).toBeOnTheScreen();
  expect(fetchSpy.mock.calls.filter(([url]) => url.includes('import-jobs'))).toEqual([]);
});

test("a free user's link is imported after the purchase", async () => {
  const app = await renderApp();
  await shareText(app, SAMPLE_LINKS.blog);
  await pressControl('button', 'Start 14-day free trial');
  await pressControl('button', 'Continue');
  expect(await screen.findByDisplayValue(BLOG_TITLE)).toBeOnTheScreen();
});

test("a signed-out user's link survives a restart and is imported after sign-in", async () => {
  const app = await renderApp({ session: null });
  await shareText(app, SAMPLE_LINKS.blog);
  app.fakes.shareReceiver.clearSharedText();
  const { client, fakes } = await restartApp(app);
  await act(async () => client.startSession(await fakes.devApi.createSession(SUBSCRIBER)));
  expect(await screen.findByDisplayValue(BLOG_TITLE)).toBeOnTheScreen();
});

test('a share that launches the app imports the link within its text', async () => {
  await renderApp({
    session: SUBSCRIBER,
    prepare: ({ fakes }) => fakes.shareReceiver.shareText(`Tonight? ${SAMPLE_LINKS.blog}!`),
  });
  expect(await screen.findByDisplayValue(BLOG_TITLE)).toBeOnTheScreen();
});

test.each([
  ['Keep draft', 'Pea toast'],
  ['Replace', BLOG_TITLE],
])('choosing "%s" for a share during a draft shows %s', async (buttonLabel, expectedTitle) => {
  const app = await openDraft();
  await shareText(app, SAMPLE_LINKS.blog);
  await act(() => app.fakes.dialogPresenter.pressButton(buttonLabel));
  expect(await screen.findByDisplayValue(expectedTitle)).toBeOnTheScreen();
});

test('a share asks before it replaces pasted text', async () => {
  const app = await renderApp({ path: '/import', session: SUBSCRIBER });
  await pressControl('button', /^Paste text/);
  await fireEvent.changeText(screen.getByLabelText('Recipe text'), 'Pea soup');
  await shareText(app, SAMPLE_LINKS.blog);
  await act(() => app.fakes.dialogPresenter.pressButton('Keep draft'));
  expect(await screen.findByDisplayValue('Pea soup')).toBeOnTheScreen();
});
