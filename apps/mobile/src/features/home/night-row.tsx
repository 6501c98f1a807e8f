import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RecipeRow } from '../../ui/recipes/recipe-row.tsx';
import { Text } from '../../ui/text.tsx';
import { NightThumbnail } from '../plan/night-thumbnail.tsx';
import { getNightTitle, type PlannedNight } from '../plan/planned-night.ts';
import { openRecipe } from '../recipe-detail/open-recipe.ts';
import { EditNightButton } from './edit-night-button.tsx';

interface NightRowProps {
  night: PlannedNight;
  eyebrow: string;
}

/** Renders nothing for an empty night. */
export function NightRow({ night, eyebrow }: NightRowProps): ReactElement | null {
  const { entry, recipe } = night;
  if (!entry) return null;

  const editButton = <EditNightButton entry={entry} tone="plain" />;
  if (recipe) {
    return (
      <RecipeRow
        recipe={recipe}
        strategyName={entry.strategy}
        eyebrow={eyebrow}
        trailing={editButton}
        onPress={() => openRecipe(recipe, { planEntryId: entry.id, strategy: entry.strategy })}
      />
    );
  }
  return (
    <View style={styles.row}>
      <NightThumbnail night={night} size={68} />
      <View style={styles.labels}>
        <Text variant="eyebrow" color="textSecondary">
          {eyebrow}
        </Text>
        <Text variant="subheading">{getNightTitle(night)}</Text>
      </View>
      {editButton}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  labels: { flex: 1, gap: 1 },
});
