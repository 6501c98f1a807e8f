import { buildEvening, type TimeInterval } from '@weeknight/core/plan/night-load.ts';
import { buildAcceptMutations } from '@weeknight/core/plan/proposal/accept-proposal.ts';
import {
  createOpenNight,
  reconcileNights,
  updateNight,
  type ProposedNight,
} from '@weeknight/core/plan/proposal/proposal.ts';
import { proposeWeek } from '@weeknight/core/plan/proposal/propose-week.ts';
import { refreshRecipes } from '@weeknight/core/plan/proposal/refresh-recipes.ts';
import { toggleNightLoad } from '@weeknight/core/plan/proposal/toggle-night-load.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { useState } from 'react';
import { useServices } from '../../services/services-provider.tsx';
import { playSelectionHaptic, playSuccessHaptic } from '../../ui/haptics.ts';
import type { Plan } from '../plan/use-plan.ts';

export interface Proposal {
  nights: ProposedNight[];
  isEdited: boolean;
  /** Dates that were locked on another device since the user last changed the proposal. */
  newlyLockedDates: CalendarDate[];
  proposeAgain: () => void;
  /** A null `recipe` clears the night. */
  setRecipe: (night: ProposedNight, recipe: CatalogRecipe | null) => void;
  toggleLoad: (night: ProposedNight) => void;
  toggleLock: (night: ProposedNight) => void;
  acceptNights: () => void;
}

/** Holds the proposal for `weekDates`, which must not change while the caller is mounted. */
export function useProposal(
  plan: Plan,
  weekDates: CalendarDate[],
  busyIntervals: TimeInterval[],
): Proposal {
  const { client, clock, generateId } = useServices();
  const [draftNights, setDraftNights] = useState(() => {
    const openNights = weekDates.map((date) =>
      createOpenNight(plan, date, buildEvening(date, busyIntervals).nightLoad),
    );
    return proposeWeek(plan, openNights, clock.getTime());
  });
  const [isEdited, setIsEdited] = useState(false);
  const nights = refreshRecipes(plan, reconcileNights(plan, draftNights));

  function updateDraft(nextNights: ProposedNight[]): void {
    playSelectionHaptic();
    setDraftNights(nextNights);
    setIsEdited(true);
  }

  /** The lock of a fixed night belongs to its plan entry. Any other belongs to the proposal. */
  function toggleLock({ date, status }: ProposedNight): void {
    const entry = plan.entriesByDate.get(date);
    if (status === 'fixed' && entry) {
      client.applyMutations([
        { type: 'updatePlanEntry', id: entry.id, changes: { locked: false } },
      ]);
    }
    updateDraft(updateNight(nights, date, { status: status === 'open' ? 'locked' : 'open' }));
  }

  return {
    nights,
    isEdited,
    newlyLockedDates: draftNights
      .filter(({ date, status }) => status !== 'fixed' && plan.entriesByDate.get(date)?.locked)
      .map(({ date }) => date),
    proposeAgain: () => updateDraft(proposeWeek(plan, nights, clock.getTime())),
    setRecipe: ({ date }, recipe) =>
      updateDraft(updateNight(nights, date, { recipe, status: recipe ? 'open' : 'cleared' })),
    toggleLoad: (night) => updateDraft(toggleNightLoad(plan, nights, night)),
    toggleLock,
    acceptNights: () => {
      client.applyMutations(
        buildAcceptMutations(client.store.getState().sharedRows, nights, generateId),
      );
      playSuccessHaptic();
    },
  };
}
