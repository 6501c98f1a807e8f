import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { findStepHeading, renderCookMode } from '../features/cook/test/render-cook-mode.ts';
import { pressControl } from '../test/press-control.ts';
import { renderApp } from '../test/render-app.tsx';

async function pressBackButton() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('the back button asks before leaving Cook Mode', async () => {
  const { fakes } = await renderCookMode({ stepNumber: 2, path: '/' });
  await pressControl('button', /Resume cooking/);
  await findStepHeading(2);

  await pressBackButton();

  expect(fakes.dialogPresenter.getDialog()?.title).toBe('Leave Cook Mode?');
});

test('the back button closes only the sheet above Cook Mode', async () => {
  const { fakes } = await renderCookMode({ stepNumber: 2, path: '/' });
  await pressControl('button', /Resume cooking/);
  await pressControl('button', 'All steps');
  await screen.findByRole('heading', { name: 'All steps' });

  await pressBackButton();

  expect(await findStepHeading(2)).toBeVisible();
  expect(fakes.dialogPresenter.getDialog()).toBeNull();
});

test('the back button returns from pasting text to the start of Import', async () => {
  await renderApp({ path: '/import', session: { isSubscribed: true } });
  await pressControl('button', /^Paste text/);
  await screen.findByRole('heading', { name: 'Paste a recipe' });

  await pressBackButton();

  expect(await screen.findByRole('heading', { name: 'Import a recipe' })).toBeVisible();
});
