import type { Recipe, Step, StrategyName } from '../recipes/recipe.ts';
import { advanceTimer, createTimers, type StepTimer } from './step-timer.ts';

export interface CookRequest {
  recipe: Recipe;
  strategyName: StrategyName;
  servings: number;
}

/** A session holds its own copy of the recipe, so later edits and lost access do not affect it. */
export interface CookSession extends CookRequest {
  id: string;
  startedAt: number;
  stepIndex: number;
  timers: StepTimer[];
  isHandsFree: boolean;
  /** The latest timer that started because a hands-free cook moved to the next step. */
  lastAutoStart: { stepIndex: number; time: number } | null;
}

export function createCookSession(request: CookRequest, time: number): CookSession {
  return {
    ...request,
    id: `${request.recipe.id}:${time}`,
    startedAt: time,
    stepIndex: 0,
    timers: createTimers(getSteps(request)),
    isHandsFree: false,
    lastAutoStart: null,
  };
}

export function getSteps({ recipe, strategyName }: CookRequest): Step[] {
  return recipe.strategies[strategyName].steps;
}

export function findTimer(session: CookSession, stepIndex: number): StepTimer | undefined {
  return session.timers.find((timer) => timer.stepIndex === stepIndex);
}

/** Replaces the timer of the step at `stepIndex`, if it has one, with the result of `update`. */
export function updateTimer(
  session: CookSession,
  stepIndex: number,
  update: (timer: StepTimer) => StepTimer,
): CookSession {
  const timers = session.timers.map((timer) =>
    timer.stepIndex === stepIndex ? update(timer) : timer,
  );
  return { ...session, timers };
}

export function hasDueTimer(session: CookSession, time: number): boolean {
  return session.timers.some((timer) => advanceTimer(timer, time) !== timer);
}

export function advanceTimers(session: CookSession, time: number): CookSession {
  return { ...session, timers: session.timers.map((timer) => advanceTimer(timer, time)) };
}
