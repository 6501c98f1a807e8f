import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { findGroupRecipe, listDateGroups } from '@weeknight/core/plan/plan-queries.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import type { LucideIcon } from 'lucide-react-native';
import BookX from 'lucide-react-native/icons/book-x';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import eatingOutImage from '../../../assets/scenes/eating-out.webp';
import leftoversImage from '../../../assets/scenes/leftovers.webp';
import type { Tone } from '../../ui/theme/tokens.ts';
import type { Plan } from './use-plan.ts';

export interface EntryAppearance {
  title: string;
  /** The recipe to cook. Without one, `bundledImage` or else `icon` replaces its image. */
  recipe: CatalogRecipe | null;
  bundledImage?: number;
  icon: LucideIcon;
  tone: Tone;
}

export const APPEARANCES = {
  empty: { title: 'Nothing planned', recipe: null, icon: Plus, tone: 'neutral' },
  leftovers: {
    title: 'Leftovers',
    recipe: null,
    bundledImage: leftoversImage,
    icon: Refrigerator,
    tone: 'success',
  },
  eatingOut: {
    title: 'Eating out',
    recipe: null,
    bundledImage: eatingOutImage,
    icon: UtensilsCrossed,
    tone: 'highlight',
  },
  text: { title: 'Other plans', recipe: null, icon: NotebookPen, tone: 'accent' },
  deletedRecipe: { title: 'Deleted recipe', recipe: null, icon: BookX, tone: 'danger' },
} satisfies Record<string, EntryAppearance>;

export function getRecipeAppearance(recipe: CatalogRecipe | null): EntryAppearance {
  return recipe ? { ...APPEARANCES.empty, title: recipe.title, recipe } : APPEARANCES.empty;
}

/** A kind that only a newer server knows shows as free text. */
export function getEntryAppearance({ recipesById }: Plan, group: PlanGroup): EntryAppearance {
  const { kind, text } = group;
  const { leftovers, eatingOut, deletedRecipe } = APPEARANCES;
  const recipe = findGroupRecipe(recipesById, group);
  switch (kind) {
    case 'recipe':
      return recipe
        ? getRecipeAppearance(recipe)
        : { ...deletedRecipe, title: text ?? deletedRecipe.title };
    case 'leftovers':
      return recipe ? { ...leftovers, title: `Leftover ${recipe.title}` } : leftovers;
    case 'eatingOut':
      return eatingOut;
    default:
      return { ...APPEARANCES.text, title: text ?? APPEARANCES.text.title };
  }
}

export function describeGroups(plan: Plan, groups: readonly PlanGroup[]): string {
  return groups.map((group) => getEntryAppearance(plan, group).title).join(' + ');
}

/** Returns the appearance of the main entry of `date`, with the titles of all its entries. */
export function getDateAppearance(plan: Plan, date: CalendarDate): EntryAppearance {
  const groups = listDateGroups(plan, date);
  if (!groups[0]) return APPEARANCES.empty;
  return { ...getEntryAppearance(plan, groups[0]), title: describeGroups(plan, groups) };
}
