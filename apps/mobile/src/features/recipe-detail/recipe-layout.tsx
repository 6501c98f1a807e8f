import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { RecipeImage } from '../../ui/recipes/recipe-image.tsx';
import { StatusBarScrim } from '../../ui/recipes/status-bar-scrim.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { createThemedStyles } from '../../ui/theme/create-themed-styles.ts';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../ui/theme/tokens.ts';
import { MAX_CONTROL_FONT_SCALE } from '../../ui/theme/typography.ts';
import { useIsShortWindow } from '../../ui/use-is-short-window.ts';

const HERO_HEIGHT_RATIOS = { regular: 0.31, short: 0.26 };
const BAR_HEIGHT = 56;
const BAR_FADE_DISTANCE = 48;

interface RecipeLayoutProps {
  recipe: CatalogRecipe;
  trailing: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A page that scrolls over the recipe's image, under a navigation bar that fades in. */
export function RecipeLayout({
  recipe,
  trailing,
  footer,
  children,
}: RecipeLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShort = useIsShortWindow();
  const heroHeight = Math.round(
    useWindowDimensions().height * HERO_HEIGHT_RATIOS[isShort ? 'short' : 'regular'],
  );
  const coveredOffset = heroHeight - RADII.sheet - insets.top - BAR_HEIGHT;

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  // The image scrolls at half speed, and grows to fill an overscroll.
  const heroStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: scrollOffset.get() / 2 },
      { scale: Math.max(1, 1 - scrollOffset.get() / heroHeight) },
    ],
  }));
  const barStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get() - coveredOffset,
      [0, BAR_FADE_DISTANCE],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <Screen hasTopInset={false} isScrollable={false} footer={footer}>
      <View style={[styles.navigation, { paddingTop: insets.top }]}>
        <View style={[StyleSheet.absoluteFill, styles.scrim]}>
          <StatusBarScrim />
        </View>
        <Animated.View
          aria-hidden
          style={[StyleSheet.absoluteFill, styles.bar, { paddingTop: insets.top }, barStyle]}
        >
          <Text
            variant="subheading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {recipe.title}
          </Text>
        </Animated.View>
        <NavigationHeader tone="surface" trailing={trailing} />
      </View>
      <Animated.ScrollView
        scrollEventThrottle={16}
        onScroll={handleScroll}
        contentContainerStyle={styles.scrollContent}
      >
        <Animated.View style={heroStyle}>
          <RecipeImage image={recipe.image} resolution="large" style={{ height: heroHeight }} />
        </Animated.View>
        <View style={[styles.page, isShort && styles.densePage]}>{children}</View>
      </Animated.ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  navigation: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  scrim: { opacity: 0.8 },
  bar: {
    justifyContent: 'center',
    paddingHorizontal: MIN_TARGET_SIZE + SPACING.xxl,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  scrollContent: { flexGrow: 1 },
  page: {
    flexGrow: 1,
    gap: SPACING.lg,
    marginTop: -RADII.sheet,
    padding: SPACING.screen,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  densePage: { gap: SPACING.md, paddingTop: SPACING.lg },
}));
