import { act, screen, waitFor } from '@testing-library/react-native';
import type { Allergen } from '@weeknight/core/diets/diets.ts';
import type { Eye } from '@weeknight/core/gestures/wink-detector.ts';
import { pressControl } from '../../../test/press-control.ts';
import { renderApp, type TestApp } from '../../../test/render-app.tsx';
import { CookSessionStore } from '../session/cook-session-store.ts';
import { SAMPLE_RECIPE } from '@weeknight/core/cooking/test/sample-recipe.ts';

interface CookModeOptions {
  /** Without it, the session is on the preparation page. */
  stepNumber?: number;
  servings?: number;
  allergens?: Allergen[];
  path?: string;
  prepare?: (app: TestApp) => unknown;
}

/** Launches the app, in metric units, with an unfinished session of `SAMPLE_RECIPE`. */
export function renderCookMode({
  stepNumber,
  servings = 4,
  allergens = [],
  path = '/cook',
  prepare,
}: CookModeOptions = {}) {
  return renderApp({
    path,
    session: { profile: { units: 'metric', allergens } },
    prepare: async (app) => {
      await prepare?.(app);
      const store = new CookSessionStore({ ...app.fakes, storage: app.client.storage });
      store.startSession({ recipe: SAMPLE_RECIPE, strategyName: 'quickest', servings });
      if (stepNumber) store.sendEvent({ type: 'openStep', stepIndex: stepNumber - 1 });
    },
  });
}

export async function pressDialogButton({ fakes }: TestApp, label: string) {
  await act(() => fakes.dialogPresenter.pressButton(label));
}

export function findStepHeading(stepNumber: number) {
  return screen.findByRole('heading', { name: new RegExp(`^Step ${stepNumber} of`) });
}

export async function toggleHandsFree() {
  await pressControl('switch', 'Hands-free');
}

export function isCameraRunning({ fakes }: TestApp) {
  return fakes.camera.store.getState().isRunning;
}

export async function waitForCamera(app: TestApp) {
  await waitFor(() => expect(isCameraRunning(app)).toBe(true));
}

/** Turns hands-free on for the first time and skips the calibration. */
export async function enableHandsFree(app: TestApp) {
  await toggleHandsFree();
  await pressControl('button', 'Skip for now');
  await screen.findByText('Hands-free · camera on');
  await waitForCamera(app);
}

export async function emitWink(app: TestApp, eye: Eye, durationMs?: number) {
  await waitForCamera(app);
  await act(() => app.fakes.camera.emitWink(eye, durationMs));
}
