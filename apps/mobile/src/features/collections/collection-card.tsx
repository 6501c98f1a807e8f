import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCardAspectRatio } from '../../ui/grid.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { CollectionCover } from './collection-cover.tsx';
import type { ResolvedCollection } from './use-collections.ts';

const SCOPE_LABELS = { shared: 'Household', personal: 'Only you' };

export interface CollectionCardProps {
  id: string;
  name: string;
  subtitle: string;
  recipes: CatalogRecipe[];
  icon?: LucideIcon;
}

/** Produces "4 dinners", and "4 dinners · Only you" in a household. */
export function describeCollection(
  { recipes, scopeName }: ResolvedCollection,
  hasHousehold: boolean,
): string {
  const countText = recipes.length > 0 ? formatCount(recipes.length, 'dinner') : 'Empty';
  return hasHousehold ? `${countText} · ${SCOPE_LABELS[scopeName]}` : countText;
}

export function CollectionCard({
  id,
  name,
  subtitle,
  recipes,
  icon,
}: CollectionCardProps): ReactElement {
  const aspectRatio = useCardAspectRatio();
  return (
    <Pressable onPress={() => router.push(`/collection/${id}`)}>
      <CollectionCover recipes={recipes} icon={icon} style={{ aspectRatio }} />
      <Text variant="subheading" numberOfLines={4} style={styles.name}>
        {name}
      </Text>
      <Text variant="small" color="textSecondary">
        {subtitle}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: SPACING.sm, marginBottom: 2 },
});
