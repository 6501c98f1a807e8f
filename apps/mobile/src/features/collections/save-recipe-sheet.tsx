import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/use-account.ts';
import { useRecipe } from '../../hooks/use-recipes.ts';
import { Button } from '../../ui/button.tsx';
import { CheckCircle } from '../../ui/check-circle.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { RADII } from '../../ui/theme/tokens.ts';
import { describeCollection } from './collection-card.tsx';
import { CollectionCover } from './collection-cover.tsx';
import { NewCollectionSheet } from './new-collection-sheet.tsx';
import { useCollectionEditor } from './use-collection-editor.ts';
import { includesRecipe, useCollections } from './use-collections.ts';

export function SaveRecipeSheet(): ReactElement {
  const { recipeId } = useLocalSearchParams<{ recipeId: string }>();
  const recipe = useRecipe(recipeId);
  const hasHousehold = useAccount().household !== null;
  const collections = useCollections();
  const { setRecipeIncluded } = useCollectionEditor();
  const [isCreating, setIsCreating] = useState(collections.length === 0);
  if (isCreating) return <NewCollectionSheet recipeId={recipeId} />;

  return (
    <Sheet
      title="Save to collection"
      subtitle={recipe?.title}
      footer={
        <>
          <Button
            label="New collection"
            variant="subtle"
            icon={Plus}
            onPress={() => setIsCreating(true)}
          />
          <Button label="Done" onPress={navigateBack} />
        </>
      }
    >
      <ListGroup>
        {collections.map((collection) => {
          const isIncluded = includesRecipe(collection, recipeId);
          return (
            <ListRow
              key={collection.id}
              role="checkbox"
              aria-checked={isIncluded}
              title={collection.name}
              subtitle={describeCollection(collection, hasHousehold)}
              leading={<CollectionCover recipes={collection.recipes} style={styles.cover} />}
              trailing={<CheckCircle isChecked={isIncluded} />}
              onPress={() => setRecipeIncluded(collection, recipeId, !isIncluded)}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cover: { width: 56, borderRadius: RADII.control },
});
