import { buildEvening, type TimeInterval } from '@weeknight/core/plan/night-load.ts';
import { listDateGroups } from '@weeknight/core/plan/plan-queries.ts';
import { buildAcceptMutations } from '@weeknight/core/proposal/accept-proposal.ts';
import {
  createOpenSlot,
  reconcileSlots,
  toggleSlotLock,
  updateSlot,
  type PlanSlot,
} from '@weeknight/core/proposal/proposal.ts';
import { proposeWeek } from '@weeknight/core/proposal/propose-week.ts';
import { refreshRecipes } from '@weeknight/core/proposal/refresh-recipes.ts';
import { toggleNightLoad } from '@weeknight/core/proposal/toggle-night-load.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { useState } from 'react';
import { useServices } from '../../services/services-provider.tsx';
import { playSelectionHaptic, playSuccessHaptic } from '../../ui/haptics.ts';
import { usePlanEditor } from '../plan/use-plan-editor.ts';
import type { Plan } from '../plan/use-plan.ts';

export interface Proposal {
  slots: PlanSlot[];
  isEdited: boolean;
  /** Dates that were locked on another device since the user last changed the proposal. */
  newlyLockedDates: CalendarDate[];
  proposeAgain: () => void;
  /** A null `recipe` clears the slot. */
  setRecipe: (slot: PlanSlot, recipe: CatalogRecipe | null) => void;
  toggleLoad: (slot: PlanSlot) => void;
  toggleLock: (slot: PlanSlot) => void;
  acceptSlots: () => void;
}

/** Holds the proposal for `weekDates`, which must not change while the caller is mounted. */
export function useProposal(
  plan: Plan,
  weekDates: CalendarDate[],
  busyIntervals: TimeInterval[],
): Proposal {
  const { clock } = useServices();
  const { applyEdit } = usePlanEditor();
  const [draftSlots, setDraftSlots] = useState(() => {
    const openSlots = weekDates.map((date) =>
      createOpenSlot(plan, date, buildEvening(date, busyIntervals).nightLoad),
    );
    return proposeWeek(plan, openSlots, clock.getTime());
  });
  const [isEdited, setIsEdited] = useState(false);
  const slots = refreshRecipes(plan, reconcileSlots(plan, draftSlots));

  function updateDraft(nextSlots: PlanSlot[]): void {
    playSelectionHaptic();
    setDraftSlots(nextSlots);
    setIsEdited(true);
  }

  function isNewlyLocked({ date, status, unlockedEntryIds }: PlanSlot): boolean {
    return (
      status !== 'fixed' &&
      listDateGroups(plan, date).some(({ id, locked }) => locked && !unlockedEntryIds.includes(id))
    );
  }

  return {
    slots,
    isEdited,
    newlyLockedDates: draftSlots.filter(isNewlyLocked).map(({ date }) => date),
    proposeAgain: () => updateDraft(proposeWeek(plan, slots, clock.getTime())),
    setRecipe: ({ date }, recipe) =>
      updateDraft(updateSlot(slots, date, { recipe, status: recipe ? 'open' : 'cleared' })),
    toggleLoad: (slot) => updateDraft(toggleNightLoad(plan, slots, slot)),
    toggleLock: (slot) => updateDraft(toggleSlotLock(plan, slots, slot)),
    acceptSlots: () => {
      applyEdit((context) => buildAcceptMutations(context, slots));
      playSuccessHaptic();
    },
  };
}
