import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { IconButton } from '../../ui/icon-button.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { createThemedStyles } from '../../ui/theme/create-themed-styles.ts';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useBrowseFilters } from './browse-filters-provider.tsx';

export const SEARCH_BAR_HEIGHT = 62;

interface SearchBarProps {
  query: string;
  onChangeQuery: (query: string) => void;
  /** The bar's distance from the top of the list's content. */
  contentOffset: number;
  scrollOffset: SharedValue<number>;
}

/**
 * Scrolls with the list until it reaches the top, and stays there. It is not a sticky header, because
 * FlashList renders those twice, and the field would lose its focus.
 */
export function SearchBar({
  query,
  onChangeQuery,
  contentOffset,
  scrollOffset,
}: SearchBarProps): ReactElement {
  const styles = useStyles();
  const { activeFilterCount } = useBrowseFilters();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, contentOffset - scrollOffset.get()) }],
  }));

  function openFilterSheet(): void {
    Keyboard.dismiss();
    router.push({ pathname: '/filters', params: { query } });
  }

  return (
    <Animated.View style={[styles.bar, positionStyle]}>
      <View style={styles.field}>
        <SearchField
          label="Search recipes"
          placeholder="Dish or ingredient"
          value={query}
          onChangeText={onChangeQuery}
        />
      </View>
      <IconButton
        icon={SlidersHorizontal}
        label={activeFilterCount > 0 ? `Filters, ${activeFilterCount} on` : 'Filters'}
        tone={activeFilterCount > 0 ? 'inverse' : 'neutral'}
        onPress={openFilterSheet}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    height: SEARCH_BAR_HEIGHT,
    paddingHorizontal: SPACING.screen,
    backgroundColor: colors.background,
  },
  field: { flex: 1 },
}));
