import { getDietLabel, type Diet } from '@weeknight/core/diets/diets.ts';
import type { MainProtein } from '@weeknight/core/foods/main-protein.ts';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/chip.tsx';
import { toggleItem } from '../../ui/toggle-item.ts';
import { useBrowseFilters } from './browse-filters-provider.tsx';

const LIMIT_OPTIONS = {
  maxMinutes: [
    { limit: 15, label: '≤15 min' },
    { limit: 20, label: '≤20 min' },
    { limit: 30, label: '≤30 min' },
  ],
  maxEquipmentCount: [
    { limit: 1, label: '1 to wash' },
    { limit: 2, label: '≤2 to wash' },
    { limit: 3, label: '≤3 to wash' },
  ],
};

const FLAG_OPTIONS = [
  { filterName: 'isFavorite', label: 'Favorites' },
  { filterName: 'isImported', label: 'My recipes' },
  { filterName: 'isMild', label: 'Mild' },
] as const;

const PROTEIN_LABELS: Record<MainProtein, string> = {
  chicken: 'Chicken',
  turkey: 'Turkey',
  beef: 'Beef',
  pork: 'Pork',
  lamb: 'Lamb',
  game: 'Duck and game',
  fish: 'Fish',
  shellfish: 'Shellfish',
  egg: 'Eggs',
  tofu: 'Tofu',
  legume: 'Beans',
  cheese: 'Cheese',
  vegetable: 'Vegetables',
};

/** One chip per limit. Pressing the selected chip removes the limit. */
export function LimitChips({
  filterName,
}: {
  filterName: keyof typeof LIMIT_OPTIONS;
}): ReactElement[] {
  const { filters, changeFilters } = useBrowseFilters();

  function toggleLimit(limit: number): void {
    changeFilters({ [filterName]: filters[filterName] === limit ? null : limit });
  }

  return LIMIT_OPTIONS[filterName].map(({ limit, label }) => (
    <Chip
      key={limit}
      label={label}
      isSelected={filters[filterName] === limit}
      onPress={() => toggleLimit(limit)}
    />
  ));
}

export function DietChips({ diets }: { diets: readonly Diet[] }): ReactElement[] {
  const { filters, changeFilters } = useBrowseFilters();

  function toggleDiet(diet: Diet): void {
    changeFilters({ diets: toggleItem(filters.diets, diet) });
  }

  return diets.map((diet) => (
    <Chip
      key={diet}
      label={getDietLabel(diet)}
      isSelected={filters.diets.includes(diet)}
      onPress={() => toggleDiet(diet)}
    />
  ));
}

export function ProteinChips({ proteins }: { proteins: readonly MainProtein[] }): ReactElement[] {
  const { filters, changeFilters } = useBrowseFilters();
  return proteins.map((protein) => (
    <Chip
      key={protein}
      label={PROTEIN_LABELS[protein]}
      isSelected={filters.mainProteins.includes(protein)}
      onPress={() => changeFilters({ mainProteins: toggleItem(filters.mainProteins, protein) })}
    />
  ));
}

export function FlagChips(): ReactElement[] {
  const { filters, changeFilters } = useBrowseFilters();
  return FLAG_OPTIONS.map(({ filterName, label }) => (
    <Chip
      key={filterName}
      label={label}
      isSelected={filters[filterName]}
      onPress={() => changeFilters({ [filterName]: !filters[filterName] })}
    />
  ));
}
