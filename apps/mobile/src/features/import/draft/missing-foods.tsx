import { listMissingFoods } from '@weeknight/core/diets/list-missing-foods.ts';
import { isGroupLine, parseIngredientList } from '@weeknight/core/import/ingredient-groups.ts';
import type { RecipeContent } from '@weeknight/core/import/recipe-content.ts';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../../ui/chip.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import type { LineEditor } from './use-line-editor.ts';

interface MissingFoodsProps {
  draft: RecipeContent;
  editor: LineEditor;
}

function findEndOfUngroupedLines({ ingredients }: RecipeContent): number {
  const headingIndex = ingredients.findIndex(({ text }) => isGroupLine(text));
  return headingIndex < 0 ? ingredients.length : headingIndex;
}

/** Offers each food that the steps use and the ingredients lack. It is added above any group. */
export function MissingFoods({ draft, editor }: MissingFoodsProps): ReactElement | null {
  const { ingredients, steps } = useDeferredValue(draft);
  const names = useMemo(
    () =>
      listMissingFoods(
        parseIngredientList(ingredients.map(({ text }) => text)),
        steps.map(({ text }) => text),
      ),
    [ingredients, steps],
  );
  if (names.length === 0) return null;
  return (
    <View style={styles.section}>
      <Text variant="smallStrong">In the steps, but not in the ingredients</Text>
      <ChipGroup>
        {names.map((name) => (
          <Chip
            key={name}
            icon={Plus}
            label={name}
            aria-label={`Add ${name} to ingredients`}
            onPress={() =>
              editor.insertLine(
                editor.createLine(name),
                'ingredients',
                findEndOfUngroupedLines(draft),
              )
            }
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.xs } });
