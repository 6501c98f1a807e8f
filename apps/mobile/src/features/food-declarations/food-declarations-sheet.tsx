import { describeComponents } from '@weeknight/core/diets/describe-diets.ts';
import { getOriginalRecipe } from '@weeknight/core/eaters/apply-substitutions.ts';
import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useRecipe } from '../../hooks/use-recipes.ts';
import { Button } from '../../ui/button.tsx';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { FoodDeclarationForm } from './food-declaration-form.tsx';

/** Lists the foods of a recipe that the lookup lacks. A single food opens its form directly. */
export function FoodDeclarationsSheet(): ReactElement {
  const { recipeId } = useLocalSearchParams<{ recipeId: string }>();
  const recipe = useRecipe(recipeId);
  const [selectedName, setSelectedName] = useState<string | null>(null);
  const foods = (recipe ? getOriginalRecipe(recipe).dietaryProfile.mentions : []).filter(
    ({ isKnown, isDeclared }) => !isKnown || isDeclared,
  );
  const selectedFood =
    foods.length === 1 ? foods[0] : foods.find(({ name }) => name === selectedName);

  if (selectedFood) {
    return (
      <FoodDeclarationForm
        key={selectedFood.name}
        food={selectedFood}
        onBack={foods.length > 1 ? () => setSelectedName(null) : undefined}
      />
    );
  }
  return (
    <Sheet
      title="What’s in these?"
      subtitle={
        foods.length > 0
          ? 'Answer once for all your recipes.'
          : 'There’s nothing to add for this recipe.'
      }
      footer={<Button label="Done" onPress={navigateBack} />}
    >
      {foods.length > 0 && (
        <ListGroup>
          {foods.map(({ name, components, isDeclared }) => (
            <ListRow
              key={name}
              title={name}
              subtitle={isDeclared ? `It ${describeComponents(components)}` : 'Not checked yet'}
              leading={
                <IconCircle
                  icon={isDeclared ? Check : CircleAlert}
                  size={36}
                  tone={isDeclared ? 'success' : 'highlight'}
                />
              }
              onPress={() => setSelectedName(name)}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
