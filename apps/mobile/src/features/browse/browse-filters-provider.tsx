import type { RecipeFilters } from '@weeknight/core/search/filter-recipes.ts';
import {
  createContext,
  use,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { playSelectionHaptic } from '../../ui/haptics.ts';
import { useDefaultFilters } from './use-default-filters.ts';

/** Allergens follow the household and servings the profile, so they cannot be changed in Browse. */
type FilterChanges = Partial<Omit<RecipeFilters, 'allergens' | 'servings'>>;

interface BrowseFilters {
  filters: RecipeFilters;
  activeFilterCount: number;
  changeFilters: (changes: FilterChanges) => void;
  clearFilters: () => void;
}

const BrowseFiltersContext = createContext<BrowseFilters | null>(null);

function countActiveFilters({ allergens, servings, ...filters }: RecipeFilters): number {
  return Object.values(filters).flat().filter(Boolean).length;
}

/** Holds the filters that Browse shares with its sheet. New diets in the profile reset them. */
export function BrowseFiltersProvider({ children }: PropsWithChildren): ReactElement {
  const defaultFilters = useDefaultFilters();
  const [overrides, setOverrides] = useState<FilterChanges>({});

  const dietsKey = defaultFilters.diets.join();
  const [previousDietsKey, setPreviousDietsKey] = useState(dietsKey);
  if (dietsKey !== previousDietsKey) {
    setPreviousDietsKey(dietsKey);
    setOverrides({});
  }

  const value = useMemo((): BrowseFilters => {
    const filters = { ...defaultFilters, ...overrides };
    return {
      filters,
      activeFilterCount: countActiveFilters(filters),
      changeFilters: (changes) => {
        playSelectionHaptic();
        setOverrides({ ...overrides, ...changes });
      },
      clearFilters: () => setOverrides({ diets: [] }),
    };
  }, [defaultFilters, overrides]);

  return <BrowseFiltersContext value={value}>{children}</BrowseFiltersContext>;
}

export function useBrowseFilters(): BrowseFilters {
  const browseFilters = use(BrowseFiltersContext);
  if (!browseFilters)
    throw new Error('useBrowseFilters requires a BrowseFiltersProvider ancestor.');
  return browseFilters;
}
