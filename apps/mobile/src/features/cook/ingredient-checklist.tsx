import type { CookSession } from '@weeknight/core/cooking/cook-session.ts';
import { formatIngredient } from '@weeknight/core/ingredients/format-ingredient.ts';
import { groupIngredients } from '@weeknight/core/ingredients/group-ingredients.ts';
import type { Ingredient } from '@weeknight/core/ingredients/ingredient.ts';
import { getScaleFactor } from '@weeknight/core/quantities/scale.ts';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/use-account.ts';
import { CheckCircle } from '../../ui/check-circle.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { toggleItem } from '../../ui/toggle-item.ts';
import { useCookStore } from './session/use-cook-session.ts';

interface IngredientRowProps {
  ingredient: Ingredient;
  scaleFactor: number;
  isChecked: boolean;
}

const IngredientRow = memo(function IngredientRow({
  ingredient,
  scaleFactor,
  isChecked,
}: IngredientRowProps): ReactElement {
  const store = useCookStore();
  const { amountText, name, note } = formatIngredient(ingredient, {
    scaleFactor,
    unitSystem: useAccount().user.units,
  });

  function toggleIngredient(): void {
    const keys = toggleItem(store.getSession()?.checkedIngredientKeys ?? [], ingredient.key);
    store.sendEvent({ type: 'setCheckedIngredients', keys });
  }

  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={toggleIngredient}
      style={styles.row}
    >
      <CheckCircle isChecked={isChecked} />
      <Text color={isChecked ? 'textSecondary' : 'textPrimary'} style={styles.text}>
        {amountText !== '' && (
          <Text variant="bodyStrong" color={isChecked ? 'textSecondary' : 'accent'}>
            {`${amountText} `}
          </Text>
        )}
        {name}
        {note !== null && <Text color="textSecondary">, {note}</Text>}
      </Text>
    </Pressable>
  );
});

export function IngredientChecklist({ session }: { session: CookSession }): ReactElement {
  return (
    <View style={styles.groups}>
      {groupIngredients(session.recipe.ingredients).map(({ heading, ingredients }, index) => (
        <ListGroup key={index} title={heading}>
          {ingredients.map((ingredient) => (
            <IngredientRow
              key={ingredient.key}
              ingredient={ingredient}
              scaleFactor={getScaleFactor(session.recipe.servings, session.servings)}
              isChecked={session.checkedIngredientKeys.includes(ingredient.key)}
            />
          ))}
        </ListGroup>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACING.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
