import type { CookRequest } from '@weeknight/core/cooking/cook-session.ts';
import { isTimerPending } from '@weeknight/core/cooking/step-timer.ts';
import {
  areSubstitutionsEqual,
  listSubstitutions,
} from '@weeknight/core/substitutions/substitution.ts';
import { router } from 'expo-router';
import { useServices } from '../../services/services-provider.tsx';
import { describeCookRequest } from './describe-cook-request.ts';
import { useCookStore } from './session/use-cook-session.ts';
import { useEndSession } from './session/use-end-session.ts';

function isSameRequest(first: CookRequest, second: CookRequest): boolean {
  return (
    first.recipe.id === second.recipe.id &&
    areSubstitutionsEqual(listSubstitutions(first.recipe), listSubstitutions(second.recipe)) &&
    first.strategyName === second.strategyName &&
    first.servings === second.servings
  );
}

/** Returns a function that opens Cook Mode. It resumes an equal session and asks before replacing another. */
export function useStartCooking(): (request: CookRequest) => void {
  const { dialogPresenter } = useServices();
  const store = useCookStore();
  const endSession = useEndSession();

  function startSession(
    request: CookRequest,
    previousStatus: 'done' | 'abandoned' = 'abandoned',
  ): void {
    endSession(previousStatus);
    store.startSession(request);
    router.navigate('/cook');
  }

  async function resolveConflict(unfinished: CookRequest, request: CookRequest): Promise<void> {
    const choice = await dialogPresenter.showDialog({
      title: `You’re still cooking ${unfinished.recipe.title}`,
      message: `Starting ${request.recipe.title} (${describeCookRequest(request)}) ends it and stops its timers.`,
      actions: [
        { label: 'Resume', value: 'resume' },
        { label: 'Start new', value: 'replace', isDestructive: true },
      ],
      cancelLabel: 'Cancel',
    });
    if (choice === 'resume') router.navigate('/cook');
    if (choice === 'replace') startSession(request);
  }

  async function resolveFinishedSession(
    finished: CookRequest,
    request: CookRequest,
  ): Promise<void> {
    const status = await dialogPresenter.showDialog<'done' | 'abandoned'>({
      title: `Did you cook ${finished.recipe.title}?`,
      message: 'You finished its steps but didn’t mark it cooked.',
      actions: [
        { label: 'Mark cooked', value: 'done' },
        { label: 'Didn’t cook it', value: 'abandoned', isDestructive: true },
      ],
      cancelLabel: 'Cancel',
    });
    if (status) startSession(request, status);
  }

  return (request) => {
    const unfinished = store.getSession();
    if (!unfinished) startSession(request);
    else if (isSameRequest(unfinished, request)) router.navigate('/cook');
    else if (unfinished.finishedAt !== null && !unfinished.timers.some(isTimerPending))
      void resolveFinishedSession(unfinished, request);
    else void resolveConflict(unfinished, request);
  };
}
