import { compileWithSteps } from '../../recipes/test/recipe-file.ts';
import { createCookSession, updateTimer } from '../cook-session.ts';
import { applyTimerCommand } from '../step-timer.ts';

/** Returns a session, started at time 0, of a 660-second recipe with timers on its first and last step. */
export function createSampleSession() {
  const recipe = compileWithSteps(
    ['4 tomatoes'],
    [
      { label: 'Boil', activeSeconds: 30, timerSeconds: 480, equipment: ['large pot'] },
      { label: 'Slice', activeSeconds: 120, equipment: ['cutting board'] },
      { label: 'Rest', activeSeconds: 5, timerSeconds: 145, equipment: ['large pot'] },
    ],
  );
  return createCookSession({ recipe, strategyName: 'quickest', servings: 4 }, 0);
}

/** Returns the sample session with the timer at `stepIndex` started at `time`. */
export function startSampleTimer(stepIndex: number, time: number) {
  return updateTimer(createSampleSession(), stepIndex, (timer) =>
    applyTimerCommand(timer, 'start', time),
  );
}
