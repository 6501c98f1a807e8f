import { copyRecipeContent } from '@weeknight/core/import/copy-recipe.ts';
import type { Recipe, StrategyName } from '@weeknight/core/recipes/recipe.ts';
import { listActiveRows } from '@weeknight/core/rows/table.ts';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useHasPaidAccess } from '../../hooks/use-account.ts';
import { useClientState } from '../../hooks/use-client.ts';
import { Icon } from '../../ui/icon.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { openPaywall } from '../../navigation/open-paywall.ts';
import { ShareRecipeRow } from './share-recipe-row.tsx';

interface LibraryActionsProps {
  recipe: Recipe;
  strategyName: StrategyName;
}

export function LibraryActions({ recipe, strategyName }: LibraryActionsProps): ReactElement {
  const hasPaidAccess = useHasPaidAccess();
  const importedRecipes = useClientState((state) => state.sharedRows.importedRecipes);
  const copies = listActiveRows(importedRecipes).filter(
    ({ originalRecipeId }) => originalRecipeId === recipe.id,
  );
  const copyPath = `/import?originalRecipeId=${recipe.id}&strategy=${strategyName}`;
  return (
    <ListGroup>
      {copies.map(({ id, title }) => (
        <ListRow
          key={id}
          icon={BookOpen}
          title={title}
          subtitle="Your version"
          onPress={() => router.push(`/recipe/${id}`)}
        />
      ))}
      <ListRow
        icon={CopyPlus}
        title="Make my own version"
        subtitle={hasPaidAccess ? 'Change anything in a copy' : 'An editable copy, for subscribers'}
        trailing={hasPaidAccess ? undefined : <Icon icon={Lock} size={18} color="borderStrong" />}
        onPress={() => (hasPaidAccess ? router.push(copyPath) : openPaywall(copyPath))}
      />
      <ShareRecipeRow getContent={() => copyRecipeContent(recipe, strategyName)} />
    </ListGroup>
  );
}
