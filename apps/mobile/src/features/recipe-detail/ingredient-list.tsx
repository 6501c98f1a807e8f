import { formatIngredient } from '@weeknight/core/ingredients/format-ingredient.ts';
import type { DisplayOptions } from '@weeknight/core/quantities/scale.ts';
import { MAX_SERVINGS, MIN_SERVINGS, type Recipe } from '@weeknight/core/recipes/recipe.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionHeader } from '../../ui/section-header.tsx';
import { Stepper } from '../../ui/stepper.tsx';
import { Text } from '../../ui/text.tsx';
import { createThemedStyles } from '../../ui/theme/create-themed-styles.ts';
import { SPACING } from '../../ui/theme/tokens.ts';
import type { RecipeSelection } from './use-recipe-selection.ts';

/** From this scale on, the food no longer fits the recipe's pans and times. */
const LARGE_BATCH_SCALE_FACTOR = 2;

interface IngredientListProps {
  recipe: Recipe;
  selection: RecipeSelection;
  displayOptions: DisplayOptions;
}

export function IngredientList({
  recipe,
  selection,
  displayOptions,
}: IngredientListProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionHeader
        title="Ingredients"
        trailing={
          <Stepper
            label="servings"
            value={selection.servings}
            min={MIN_SERVINGS}
            max={MAX_SERVINGS}
            formatValue={(servings) => formatCount(servings, 'serving')}
            onChange={selection.setServings}
          />
        }
      />
      <View role="list" aria-label="Ingredients">
        {recipe.ingredients.map((ingredient) => {
          const { amountText, name, note } = formatIngredient(ingredient, displayOptions);
          return (
            <View key={ingredient.key} accessible role="listitem" style={styles.row}>
              <Text>
                {amountText !== '' && (
                  <Text variant="bodyStrong" color="accent">{`${amountText} `}</Text>
                )}
                <Text variant="bodyMedium">{name}</Text>
                {note !== null && <Text color="textSecondary">, {note}</Text>}
              </Text>
            </View>
          );
        })}
      </View>
      {displayOptions.scaleFactor >= LARGE_BATCH_SCALE_FACTOR && (
        <Text variant="small" color="textSecondary">
          The times are for {formatCount(recipe.servings, 'serving')}. Use your largest pans or cook
          in batches, and allow a little longer.
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: SPACING.sm, marginTop: SPACING.sm },
  row: { paddingVertical: 10, borderBottomWidth: 1, borderColor: colors.border },
}));
