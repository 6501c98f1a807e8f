import { getSteps } from '@weeknight/core/cooking/cook-session.ts';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { RecipeImage } from '../../ui/recipes/recipe-image.tsx';
import { Text } from '../../ui/text.tsx';
import { RADII, SPACING, THEMES } from '../../ui/theme/tokens.ts';
import { ColorSchemeOverride } from '../../ui/theme/use-theme.ts';
import type { CookSnapshot } from '@weeknight/core/cooking/cook-machine.ts';
import { useCookSnapshot } from './session/use-cook-session.ts';

export function describeProgress({ value: phase, context: session }: CookSnapshot): string {
  if (phase === 'preparing') return 'Getting ready';
  if (phase === 'finishing') return 'Ready to mark cooked';
  return `Step ${session.stepIndex + 1} of ${getSteps(session).length}`;
}

/** Reopens the unfinished session. It is dark in both color schemes, like Cook Mode. */
export function ResumeCookingCard(): ReactElement | null {
  const snapshot = useCookSnapshot();
  const hasLargeText = useHasLargeText();
  if (!snapshot) return null;
  const { recipe } = snapshot.context;
  return (
    <ColorSchemeOverride value="dark">
      <Pressable onPress={() => router.navigate('/cook')} style={styles.card}>
        {!hasLargeText && <RecipeImage image={recipe.image} style={styles.image} />}
        <View style={styles.labels}>
          <Text variant="eyebrow" color="accent">
            Resume cooking
          </Text>
          <Text variant="subheading" numberOfLines={3}>
            {recipe.title}
          </Text>
          <Text variant="small" color="textSecondary">
            {describeProgress(snapshot)}
          </Text>
        </View>
        <IconCircle icon={Play} tone="primary" isFilled />
      </Pressable>
    </ColorSchemeOverride>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: THEMES.dark.colors.surface,
  },
  image: { width: 64, height: 64, borderRadius: RADII.control },
  labels: { flex: 1, gap: 2 },
});
