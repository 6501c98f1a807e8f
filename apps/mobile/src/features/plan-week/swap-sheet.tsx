import { buildEvening } from '@weeknight/core/plan/night-load.ts';
import type { PlanSlot } from '@weeknight/core/proposal/proposal.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { formatList } from '@weeknight/core/text/format-text.ts';
import { formatCalendarDate, formatClockTime } from '@weeknight/core/time/format-date.ts';
import { Redirect } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';
import { Chip, ChipGroup } from '../../ui/chip.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { useDateParam } from '../plan/use-date-param.ts';
import { listSuggestions } from '../recipe-picker/list-suggestions.ts';
import { RecipePicker } from '../recipe-picker/recipe-picker.tsx';
import { useActiveProposal } from './active-proposal.ts';
import { NIGHT_LOAD_BADGES } from './night-load-badge.tsx';
import { getSlotAppearance } from './slot-summary.tsx';
import type { Proposal } from './use-proposal.ts';

/** Changes the slot of the route's `date` in the proposal beneath this sheet. */
export function SwapSheet(): ReactElement {
  const date = useDateParam();
  const activeProposal = useActiveProposal();
  // A closing sheet keeps its content.
  const [submittedProposal, setSubmittedProposal] = useState<Proposal | null>(null);
  const proposal = submittedProposal ?? activeProposal;
  const slot = proposal?.slots.find((candidate) => candidate.date === date);
  if (!proposal || !slot) return <Redirect href={`/plan-week?date=${date}`} />;

  const chooseRecipe = (recipe: CatalogRecipe | null): void => {
    if (submittedProposal) return;
    setSubmittedProposal(proposal);
    navigateBack();
    proposal.setRecipe(slot, recipe);
  };
  return <SlotOptions proposal={proposal} slot={slot} onChoose={chooseRecipe} />;
}

interface SlotOptionsProps {
  proposal: Proposal;
  slot: PlanSlot;
  onChoose: (recipe: CatalogRecipe | null) => void;
}

function describeSlot(slot: PlanSlot, { context, busyIntervals }: Proposal): string {
  const { title } = getSlotAppearance(context, slot);
  const ranges = buildEvening(slot.date, busyIntervals).busyIntervals.map(
    ({ startTime, endTime }) => `${formatClockTime(startTime)}–${formatClockTime(endTime)}`,
  );
  return ranges.length > 0 ? `${title}\nOn your calendar: ${formatList(ranges)}` : title;
}

function SlotOptions({ proposal, slot, onChoose }: SlotOptionsProps): ReactElement {
  const { context, slots } = proposal;
  // A proposal plans every recipe with the slot's servings, so `undatedGroup` is left out.
  const suggestions = useMemo(
    () => listSuggestions(context, slots, slot).map(({ recipe, reason }) => ({ recipe, reason })),
    [context, slots, slot],
  );
  const { label, icon } = NIGHT_LOAD_BADGES.busy;
  const actions = (
    <ChipGroup>
      <Chip
        label={label}
        icon={icon}
        isSelected={slot.nightLoad === 'busy'}
        onPress={() => proposal.toggleLoad(slot)}
      />
      {slot.recipe && <Chip label="Clear night" icon={X} onPress={() => onChoose(null)} />}
    </ChipGroup>
  );
  return (
    <Sheet
      title={`Swap ${formatCalendarDate(slot.date, 'weekday')}`}
      subtitle={describeSlot(slot, proposal)}
      isScrollable={false}
    >
      <RecipePicker
        suggestions={suggestions}
        servings={slot.servings}
        renderHeader={(query) => query === '' && actions}
        onChoose={onChoose}
      />
    </Sheet>
  );
}
