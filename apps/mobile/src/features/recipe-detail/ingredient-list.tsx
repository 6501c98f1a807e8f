import { getOriginalRecipe } from '@weeknight/core/eaters/apply-substitutions.ts';
import { findReplacedName } from '@weeknight/core/eaters/describe-adaptation.ts';
import {
  formatIngredient,
  type FormattedIngredient,
} from '@weeknight/core/ingredients/format-ingredient.ts';
import { groupIngredients } from '@weeknight/core/ingredients/group-ingredients.ts';
import { getScaleFactor } from '@weeknight/core/quantities/scale.ts';
import { MAX_SERVINGS, MIN_SERVINGS, type Recipe } from '@weeknight/core/recipes/recipe.ts';
import { listSubstitutions } from '@weeknight/core/substitutions/substitution.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../hooks/use-account.ts';
import { Stepper } from '../../ui/stepper.tsx';
import { Text } from '../../ui/text.tsx';
import { createThemedStyles } from '../../ui/theme/create-themed-styles.ts';
import { SPACING } from '../../ui/theme/tokens.ts';
import { RecipeSectionHeader } from './recipe-section-header.tsx';
import type { RecipeSelection } from './use-recipe-selection.ts';

interface IngredientListProps {
  recipe: Recipe;
  selection: RecipeSelection;
}

function IngredientRow({
  amountText,
  name,
  note,
  replacedName,
}: FormattedIngredient & { replacedName?: string }): ReactElement {
  return (
    <View accessible role="listitem" style={useStyles().row}>
      <Text>
        {amountText !== '' && <Text variant="bodyStrong" color="accent">{`${amountText} `}</Text>}
        <Text variant="bodyMedium">{name}</Text>
        {note !== null && <Text color="textSecondary">, {note}</Text>}
      </Text>
      {replacedName !== undefined && (
        <Text variant="captionStrong" color="success">
          Instead of {replacedName}
        </Text>
      )}
    </View>
  );
}

export function IngredientList({ recipe, selection }: IngredientListProps): ReactElement {
  const styles = useStyles();
  const original = getOriginalRecipe(recipe);
  const substitutions = listSubstitutions(recipe);
  const displayOptions = {
    scaleFactor: getScaleFactor(recipe.servings, selection.servings),
    unitSystem: useAccount().user.units,
  };
  return (
    <View style={styles.section}>
      <RecipeSectionHeader
        title="Ingredients"
        subtitle={displayOptions.scaleFactor === 1 ? recipe.yieldText : undefined}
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
        {groupIngredients(recipe.ingredients).map(({ heading, ingredients }, index) => (
          <Fragment key={index}>
            {heading !== undefined && (
              <Text role="heading" variant="eyebrow" color="textSecondary" style={styles.group}>
                {heading}
              </Text>
            )}
            {ingredients.map((ingredient) => (
              <IngredientRow
                key={ingredient.key}
                replacedName={findReplacedName(original, substitutions, ingredient.key)}
                {...formatIngredient(ingredient, displayOptions)}
              />
            ))}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: 2, marginBottom: SPACING.sm },
  group: { marginTop: SPACING.lg },
  row: { paddingVertical: 10, borderBottomWidth: 1, borderColor: colors.border },
}));
