import { pressControl } from '../../../test/press-control.ts';
import { renderCookMode } from './render-cook-mode.ts';

/** Starts the 480-second "Spaghetti" timer of step 1, on a clock that only the test advances. */
export async function renderRunningTimer() {
  const app = await renderCookMode({ stepNumber: 1 });
  const startTime = app.fakes.clock.getTime();
  const getTime = jest.spyOn(app.fakes.clock, 'getTime');
  const setElapsedSeconds = (seconds: number) =>
    void getTime.mockReturnValue(startTime + seconds * 1000);
  setElapsedSeconds(0);
  await pressControl('button', 'Start timer');
  return { app, startTime, setElapsedSeconds };
}
