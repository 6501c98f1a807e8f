import { getCookedTime, type CookSession } from '@weeknight/core/cooking/cook-session.ts';
import { isTimerPending } from '@weeknight/core/cooking/step-timer.ts';
import { getCalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { router, useNavigation } from 'expo-router';
import { useConfirm } from '../../hooks/use-confirm.ts';
import { useRecipe } from '../../hooks/use-recipes.ts';
import { useServices } from '../../services/services-provider.tsx';
import { playSuccessHaptic } from '../../ui/haptics.ts';
import { navigateBack } from '../../ui/navigate-back.ts';
import { hasProgress, type CookSnapshot } from '@weeknight/core/cooking/cook-machine.ts';
import { openFeedback } from '../feedback/open-feedback.ts';
import { useDisplacementOffer } from '../plan/use-displacement-offer.ts';
import { useCookStore } from './session/use-cook-session.ts';
import { useEndSession } from './session/use-end-session.ts';

const LEAVE_DIALOG = {
  title: 'Leave Cook Mode?',
  message: 'Finish later keeps your step and your timers running. Stop cooking clears them.',
  actions: [
    { label: 'Finish later', value: 'suspended' as const },
    { label: 'Stop cooking', value: 'abandoned' as const, isDestructive: true },
  ],
  cancelLabel: 'Keep cooking',
};

/** Returns the close button's handler. It asks first unless the cook has made no progress. */
export function useCloseCookMode(snapshot: CookSnapshot): () => Promise<void> {
  const { dialogPresenter } = useServices();
  const store = useCookStore();
  const endSession = useEndSession();

  return async () => {
    store.sendEvent({ type: 'setSuspended', isSuspended: true });
    const choice = hasProgress(snapshot)
      ? await dialogPresenter.showDialog(LEAVE_DIALOG)
      : 'abandoned';
    if (choice === 'abandoned') endSession('abandoned');
    if (choice) navigateBack();
    else store.sendEvent({ type: 'setSuspended', isSuspended: false });
  };
}

/** Returns the handler that records `session` as cooked and asks for a rating above its Recipe Detail. */
export function useMarkCooked(session: CookSession): () => Promise<void> {
  const { recipe, strategyName, timers } = session;
  const { clock } = useServices();
  const wasRecipeDeleted = useRecipe(recipe.id) === undefined;
  const offerDisplacement = useDisplacementOffer();
  const confirm = useConfirm();
  const endSession = useEndSession();
  const navigation = useNavigation();

  function showRecipeDetail(): void {
    const previousRoute = navigation.getState()?.routes.at(-2);
    const previousParams: { id?: string } = previousRoute?.params ?? {};
    if (previousParams.id === recipe.id) router.back();
    else
      router.replace({
        pathname: '/recipe/[id]',
        params: { id: recipe.id, strategy: strategyName },
      });
  }

  return async () => {
    const runningTimer = timers.find(isTimerPending);
    const isConfirmed =
      !runningTimer ||
      (await confirm({
        title: `The ${runningTimer.name} timer is still running`,
        message: 'Marking dinner cooked stops every timer.',
        confirmLabel: 'Mark cooked',
        cancelLabel: 'Wait',
      }));
    if (!isConfirmed) return;
    await offerDisplacement(recipe.id, getCalendarDate(getCookedTime(session, clock.getTime())));
    playSuccessHaptic();
    endSession('done');
    if (wasRecipeDeleted) {
      router.dismissTo('/');
      return;
    }
    showRecipeDetail();
    openFeedback(recipe.id);
  };
}
