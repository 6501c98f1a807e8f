import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pressControl } from '../../test/press-control.ts';
import { renderApp } from '../../test/render-app.tsx';
import { findStepHeading, pressDialogButton, renderCookMode } from './test/render-cook-mode.ts';

test('the preparation page lists the equipment and the scaled ingredients', async () => {
  await renderCookMode({ servings: 6 });

  expect(await screen.findByRole('checkbox', { name: /300 g\s+spaghetti/ })).toBeVisible();
  expect(screen.getByText('large skillet')).toBeVisible();
});

test('the preparation page names the food that an eater avoids', async () => {
  await renderCookMode({ allergens: ['wheat'] });

  expect(await screen.findByText(/avoids wheat: this has spaghetti\.$/)).toBeVisible();
});

test('a checked ingredient stays checked after "Let’s cook" and Back', async () => {
  await renderCookMode();
  await pressControl('checkbox', /spaghetti/);

  await pressControl('button', 'Let’s cook');
  await pressControl('button', 'Back');

  expect(screen.getByRole('checkbox', { name: /spaghetti/ })).toBeChecked();
});

test('one tap on a step shows every ingredient', async () => {
  await renderCookMode({ stepNumber: 3, servings: 6 });

  await pressControl('button', 'All ingredients');

  expect(await screen.findByRole('checkbox', { name: /6\s+tomatoes/ })).toBeVisible();
});

test('a step shows its ingredient amounts for 7 servings', async () => {
  await renderCookMode({ servings: 7 });

  await pressControl('button', 'Let’s cook');

  await findStepHeading(1);
  expect(screen.getByText('350 g spaghetti')).toBeVisible();
});

test('an amount in the text of a step scales', async () => {
  await renderCookMode({ stepNumber: 3, servings: 8 });

  expect(await screen.findByText('Simmer with 200 ml wine.')).toBeVisible();
});

test('the finish time is the current time plus the remaining steps', async () => {
  await renderCookMode({
    stepNumber: 4,
    prepare: ({ fakes }) =>
      jest.spyOn(fakes.clock, 'getTime').mockReturnValue(new Date(2027, 0, 12, 18, 0).getTime()),
  });

  expect(await screen.findByText('Ready at 6:01')).toBeVisible();
});

test.each([
  { label: 'Next', expectedStepNumber: 3 },
  { label: 'Back', expectedStepNumber: 1 },
])('$label on step 2 shows step $expectedStepNumber', async ({ label, expectedStepNumber }) => {
  await renderCookMode({ stepNumber: 2 });

  await pressControl('button', label);

  expect(await findStepHeading(expectedStepNumber)).toBeVisible();
});

test.each([
  { translationX: -120, expectedStepNumber: 3 },
  { translationX: 120, expectedStepNumber: 1 },
  { translationX: -30, expectedStepNumber: 2 },
])(
  'a swipe of $translationX points on step 2 shows step $expectedStepNumber',
  async ({ translationX, expectedStepNumber }) => {
    await renderCookMode({ stepNumber: 2 });
    await findStepHeading(2);

    await act(() => fireGestureHandler(getByGestureTestId('step-swipe'), [{ translationX }]));

    expect(await findStepHeading(expectedStepNumber)).toBeVisible();
  },
);

test('the all-steps sheet opens the chosen step', async () => {
  await renderCookMode({ stepNumber: 1 });

  await pressControl('button', 'All steps');
  await pressControl('button', /^Step 4\./);

  expect(await findStepHeading(4)).toBeVisible();
});

test('the screen stays awake only while Cook Mode is open', async () => {
  const app = await renderCookMode({ stepNumber: 1 });
  await pressControl('button', 'Leave Cook Mode');
  expect(app.fakes.wakeLock.isHeld).toBe(true);

  await pressDialogButton(app, 'Finish later');

  await waitFor(() => expect(app.fakes.wakeLock.isHeld).toBe(false));
});

test('steps are not read aloud by default', async () => {
  const { fakes } = await renderCookMode({ stepNumber: 1 });
  await findStepHeading(1);

  expect(fakes.speechSynthesizer.store.getState().spokenText).toBeNull();
});

test('read aloud speaks the step and its amounts', async () => {
  const { fakes } = await renderCookMode();
  await fireEvent(await screen.findByLabelText('Read steps aloud'), 'valueChange', true);

  await pressControl('button', 'Let’s cook');

  expect(fakes.speechSynthesizer.store.getState().spokenText).toBe(
    'Step 1. Boil the spaghetti. You need 200 g spaghetti.',
  );
});

test('without a session the screen says how to start one', async () => {
  await renderApp({ path: '/cook' });

  expect(await screen.findByText('Open a dinner and tap Start cooking.')).toBeVisible();
});
