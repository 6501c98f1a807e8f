import type { PlanEntry } from '@weeknight/core/plan/plan-entry.ts';
import { findPlannedRecipe } from '@weeknight/core/plan/proposal/proposal.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import {
  addCalendarDays,
  DAYS_PER_WEEK,
  type CalendarDate,
} from '@weeknight/core/time/calendar-date.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import type { LucideIcon } from 'lucide-react-native';
import BookX from 'lucide-react-native/icons/book-x';
import Plus from 'lucide-react-native/icons/plus';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import type { Tone } from '../../ui/theme/tokens.ts';
import type { Plan } from './use-plan.ts';

/** `recipe` is null for an empty night, for an entry of another kind and for a deleted import. */
export interface PlannedNight {
  date: CalendarDate;
  entry: PlanEntry | null;
  recipe: CatalogRecipe | null;
}

interface NightAppearance {
  title: string;
  icon: LucideIcon;
  tone: Tone;
}

/** How a night without a recipe is drawn, by the kind of its entry. */
export const NIGHT_APPEARANCES: Record<PlanEntry['kind'] | 'empty', NightAppearance> = {
  empty: { title: 'Nothing planned', icon: Plus, tone: 'neutral' },
  leftovers: { title: 'Leftovers', icon: Refrigerator, tone: 'success' },
  eatingOut: { title: 'Eating out', icon: UtensilsCrossed, tone: 'highlight' },
  recipe: { title: 'Deleted recipe', icon: BookX, tone: 'danger' },
};

export function getPlannedNight(plan: Plan, date: CalendarDate): PlannedNight {
  return {
    date,
    entry: plan.entriesByDate.get(date) ?? null,
    recipe: findPlannedRecipe(plan, date),
  };
}

export function getNightAppearance({ entry }: PlannedNight): NightAppearance {
  return NIGHT_APPEARANCES[entry?.kind ?? 'empty'];
}

export function getNightTitle(night: PlannedNight): string {
  return night.recipe?.title ?? getNightAppearance(night).title;
}

/** Names `date` inside a sentence: "tonight", a weekday within the next six days, or else in full. */
export function formatNightName(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return 'tonight';
  const isWithinWeek = date > today && date < addCalendarDays(today, DAYS_PER_WEEK);
  return formatCalendarDate(date, isWithinWeek ? 'weekday' : 'full');
}

/** Like `formatNightName`, for a label that stands alone. */
export function formatNightLabel(date: CalendarDate, today: CalendarDate): string {
  return date === today ? 'Tonight' : formatNightName(date, today);
}
