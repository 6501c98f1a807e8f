import type { CookSession } from '@weeknight/core/cooking/cook-session.ts';
import { isTimerPending } from '@weeknight/core/cooking/step-timer.ts';
import { getEquipmentCount } from '@weeknight/core/recipes/equipment.ts';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { RecipeImage } from '../../ui/recipes/recipe-image.tsx';
import { Text } from '../../ui/text.tsx';
import { RADII, SPACING } from '../../ui/theme/tokens.ts';
import { useCookedCountIncluding } from './history/use-cooking-history.ts';
import { StatisticsCard } from './statistics-card.tsx';
import { useReadAloud } from './steps/use-read-aloud.ts';

const IMAGE_HEIGHT_RATIO = 0.3;

/** The page after the last step. */
export function FinishView({ session }: { session: CookSession }): ReactElement {
  const { recipe, strategyName, servings, timers } = session;
  const imageSize = useWindowDimensions().height * IMAGE_HEIGHT_RATIO;
  const cookedCount = useCookedCountIncluding(recipe.id);
  const isWaiting = timers.some(isTimerPending);
  const title = isWaiting ? 'Almost there' : 'Dinner is ready';
  const message = isWaiting
    ? `Set the table. ${recipe.title} is done when the last timer rings.`
    : `You made ${recipe.title}. Enjoy it.`;
  useReadAloud(`${title}. ${message}`);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      indicatorStyle="white"
      contentContainerStyle={styles.content}
    >
      <Animated.View entering={ZoomIn.duration(300)}>
        <RecipeImage
          image={recipe.image}
          resolution="large"
          style={{ width: imageSize, height: imageSize, borderRadius: RADII.pill }}
        />
      </Animated.View>
      <View style={styles.labels}>
        <Text role="heading" variant="largeTitle" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      <StatisticsCard
        statistics={[
          { value: servings, label: 'servings', singularLabel: 'serving' },
          { value: getEquipmentCount(recipe.strategies[strategyName].equipment), label: 'to wash' },
          { value: cookedCount, label: 'dinners so far', singularLabel: 'dinner so far' },
        ]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.screen,
    paddingHorizontal: SPACING.screen,
  },
  labels: { alignSelf: 'stretch', gap: SPACING.xs },
});
