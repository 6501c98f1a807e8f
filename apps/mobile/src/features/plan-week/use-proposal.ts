import { buildEvening, type TimeInterval } from '@weeknight/core/plan/night-load.ts';
import { listDateGroups } from '@weeknight/core/plan/plan-queries.ts';
import { buildAcceptMutations } from '@weeknight/core/proposal/accept-proposal.ts';
import {
  createOpenSlot,
  reconcileSlots,
  setSlotRecipe,
  toggleSlotLock,
  updateSlot,
  type PlanSlot,
} from '@weeknight/core/proposal/proposal.ts';
import { proposeWeek } from '@weeknight/core/proposal/propose-week.ts';
import { refreshRecipes } from '@weeknight/core/proposal/refresh-recipes.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { useMemo, useState } from 'react';
import { useServices } from '../../services/services-provider.tsx';
import { playSelectionHaptic, playSuccessHaptic } from '../../ui/haptics.ts';
import { usePlanEditor } from '../plan/use-plan-editor.ts';
import type { WeekContext } from '../recipe-picker/use-week-context.ts';

export interface Proposal {
  context: WeekContext;
  busyIntervals: TimeInterval[];
  slots: PlanSlot[];
  isEdited: boolean;
  /** Dates that were locked on another device since the user last changed the proposal. */
  newlyLockedDates: CalendarDate[];
  proposeAgain: () => void;
  /** Locks the slot with `recipe`. A null `recipe` clears it. */
  setRecipe: (slot: PlanSlot, recipe: CatalogRecipe | null) => void;
  toggleLoad: (slot: PlanSlot) => void;
  toggleLock: (slot: PlanSlot) => void;
  acceptSlots: () => void;
  /** Null until the slots are accepted. It restores both the plan and the proposal. */
  undoAcceptance: (() => void) | null;
}

/** Holds the proposal for `context.weekDates`, which must not change while the caller is mounted. */
export function useProposal(context: WeekContext, busyIntervals: TimeInterval[]): Proposal {
  const { clock } = useServices();
  const { applyEdit } = usePlanEditor();
  const [draftSlots, setDraftSlots] = useState(() => {
    const openSlots = context.weekDates.map((date) =>
      createOpenSlot(context, date, buildEvening(date, busyIntervals).nightLoad),
    );
    return proposeWeek(context, openSlots, clock.getTime());
  });
  const [isEdited, setIsEdited] = useState(false);
  const [acceptance, setAcceptance] = useState<{ undoEdit: () => void } | null>(null);
  const slots = useMemo(
    () => refreshRecipes(context, reconcileSlots(context, draftSlots)),
    [context, draftSlots],
  );

  function updateDraft(nextSlots: PlanSlot[]): void {
    playSelectionHaptic();
    setDraftSlots(nextSlots);
    setIsEdited(true);
  }

  function isNewlyLocked({ date, status, unlockedEntryIds }: PlanSlot): boolean {
    return (
      status !== 'fixed' &&
      listDateGroups(context, date).some(
        ({ id, locked }) => locked && !unlockedEntryIds.includes(id),
      )
    );
  }

  function undoAcceptance(): void {
    acceptance?.undoEdit();
    setAcceptance(null);
  }

  return {
    context,
    busyIntervals,
    slots,
    isEdited: isEdited && !acceptance,
    newlyLockedDates: draftSlots.filter(isNewlyLocked).map(({ date }) => date),
    proposeAgain: () => updateDraft(proposeWeek(context, slots, clock.getTime())),
    setRecipe: ({ date }, recipe) =>
      updateDraft(setSlotRecipe(slots, date, recipe, recipe ? 'locked' : 'cleared')),
    toggleLoad: ({ date, nightLoad }) =>
      updateDraft(updateSlot(slots, date, { nightLoad: nightLoad === 'busy' ? 'light' : 'busy' })),
    toggleLock: (slot) => updateDraft(toggleSlotLock(context, slots, slot)),
    acceptSlots: () => {
      setAcceptance({
        undoEdit: applyEdit((editContext) => buildAcceptMutations(editContext, slots)),
      });
      playSuccessHaptic();
    },
    undoAcceptance: acceptance && undoAcceptance,
  };
}
