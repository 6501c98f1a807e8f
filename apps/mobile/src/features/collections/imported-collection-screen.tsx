import { formatCount } from '@weeknight/core/text/format-text.ts';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useImportedRecipes } from '../../hooks/use-imported-recipes.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { DishFan } from '../../ui/recipes/dish-fan.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useOpenImport } from '../browse/use-open-import.ts';
import { CollectionList } from './collection-list.tsx';

export function ImportedCollectionScreen(): ReactElement {
  const recipes = useImportedRecipes();
  const openImport = useOpenImport();
  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader />}
      footer={<Button label="Import a recipe" icon={Link} onPress={openImport} />}
    >
      <CollectionList
        recipes={recipes}
        header={
          <LargeTitle
            eyebrow={recipes.length > 0 ? formatCount(recipes.length, 'recipe') : 'From any link'}
            title="Imported"
          />
        }
        emptyState={
          <EmptyState
            illustration={<DishFan names={['tacos', 'linguine', 'curry']} />}
            title="Bring your own recipes"
            message="Share a post, a video or a blog to Weeknight, and get clean steps with timers."
          />
        }
      />
    </Screen>
  );
}
