import type { NewEntry } from '@weeknight/core/plan/plan-edits.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { Chip, ChipGroup } from '../../ui/chip.tsx';
import { APPEARANCES } from './entry-appearance.ts';
import { LeftoversSources, listLeftoversRecipes } from './leftovers-sources.tsx';
import type { Plan } from './use-plan.ts';

export type EntryContent = Pick<NewEntry, 'kind' | 'recipeId' | 'text' | 'cookedAt'>;

interface EntryKindChoicesProps {
  plan: Plan;
  date: CalendarDate;
  onChoose: (content: EntryContent) => void;
  onWriteText: () => void;
}

/** The entries that need no recipe. Leftovers asks for its recipe if a recent one exists. */
export function EntryKindChoices({
  plan,
  date,
  onChoose,
  onWriteText,
}: EntryKindChoicesProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const recipes = listLeftoversRecipes(plan, date);
  const { leftovers, eatingOut, text } = APPEARANCES;
  return (
    <>
      <ChipGroup>
        <Chip
          label={leftovers.title}
          icon={isExpanded ? ChevronUp : leftovers.icon}
          aria-expanded={recipes.length > 0 ? isExpanded : undefined}
          onPress={() =>
            recipes.length > 0 ? setIsExpanded(!isExpanded) : onChoose({ kind: 'leftovers' })
          }
        />
        <Chip
          label={eatingOut.title}
          icon={eatingOut.icon}
          onPress={() => onChoose({ kind: 'eatingOut' })}
        />
        <Chip label="Other" icon={text.icon} onPress={onWriteText} />
      </ChipGroup>
      {isExpanded && (
        <LeftoversSources
          recipes={recipes}
          onSelect={(recipeId) => onChoose({ kind: 'leftovers', recipeId })}
        />
      )}
    </>
  );
}
