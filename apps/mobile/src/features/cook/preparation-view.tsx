import { getSteps, type CookSession } from '@weeknight/core/cooking/cook-session.ts';
import {
  formatIngredient,
  type FormattedIngredient,
} from '@weeknight/core/ingredients/format-ingredient.ts';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { CheckCircle } from '../../ui/check-circle.tsx';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { RecipeImage } from '../../ui/recipes/recipe-image.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { Text } from '../../ui/text.tsx';
import { createThemedStyles } from '../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../ui/theme/tokens.ts';
import { ReadAloudRow } from '../hands-free/read-aloud-row.tsx';
import { describeCookRequest } from './describe-cook-request.ts';
import { FinishTime } from './steps/finish-time.tsx';
import { useDisplayOptions } from './use-display-options.ts';

function IngredientRow({ amountText, name, note }: FormattedIngredient): ReactElement {
  const styles = useStyles();
  const [isChecked, setIsChecked] = useState(false);
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => setIsChecked(!isChecked)}
      style={styles.ingredient}
    >
      <CheckCircle isChecked={isChecked} />
      <Text color={isChecked ? 'textSecondary' : 'textPrimary'} style={styles.ingredientText}>
        {amountText !== '' && (
          <Text
            variant="bodyStrong"
            color={isChecked ? 'textSecondary' : 'accent'}
          >{`${amountText} `}</Text>
        )}
        {name}
        {note !== null && <Text color="textSecondary">, {note}</Text>}
      </Text>
    </Pressable>
  );
}

/** The page before the first step: what to take out. */
export function PreparationView({ session }: { session: CookSession }): ReactElement {
  const styles = useStyles();
  const displayOptions = useDisplayOptions(session);
  const hasLargeText = useHasLargeText();
  const { recipe } = session;
  const equipmentNames = [...new Set(getSteps(session).flatMap((step) => step.equipment))];

  return (
    <ScrollView indicatorStyle="white" contentContainerStyle={styles.content}>
      <View style={styles.summary}>
        <View style={styles.labels}>
          <Text role="heading" variant="largeTitle">
            Get ready
          </Text>
          <Text variant="bodyStrong">{recipe.title}</Text>
          <Text variant="small" color="textSecondary">
            {describeCookRequest(session)}
          </Text>
          <FinishTime session={session} />
        </View>
        {!hasLargeText && <RecipeImage image={recipe.image} style={styles.image} />}
      </View>
      {equipmentNames.length > 0 && (
        <View style={styles.section}>
          <SectionHeader title="Equipment" size="small" />
          <View style={styles.equipmentList}>
            {equipmentNames.map((name) => (
              <View key={name} style={styles.equipment}>
                <Text variant="bodyMedium">{name}</Text>
              </View>
            ))}
          </View>
        </View>
      )}
      <View style={styles.section}>
        <SectionHeader title="Ingredients" size="small" />
        <ListGroup>
          {recipe.ingredients.map((ingredient) => (
            <IngredientRow key={ingredient.key} {...formatIngredient(ingredient, displayOptions)} />
          ))}
        </ListGroup>
      </View>
      <ListGroup>
        <ReadAloudRow />
      </ListGroup>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: SPACING.screen, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  labels: { flex: 1, gap: 2 },
  ingredientText: { flex: 1 },
  image: { width: 100, height: 100, borderRadius: RADII.card },
  section: { gap: SPACING.sm },
  equipmentList: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  equipment: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADII.field,
    backgroundColor: colors.fill,
  },
  ingredient: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
}));
