import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { RecipeMatch } from '@weeknight/core/search/filter-recipes.ts';
import { orderMatches } from '@weeknight/core/search/themed-rows.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, type SharedValue } from 'react-native-reanimated';
import { useClientState } from '../../hooks/use-client.ts';
import { useRefreshControl } from '../../hooks/use-refresh-control.tsx';
import { GridSkeleton } from '../../ui/grid-skeleton.tsx';
import { GridCell, useColumnCount } from '../../ui/grid.tsx';
import { ListCell } from '../../ui/list-cell.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useBrowseFilters } from './browse-filters-provider.tsx';
import { BrowseHeader } from './browse-header.tsx';
import { BrowseNotices } from './browse-notices.tsx';
import { DownloadError } from '../../components/download-error.tsx';
import { MatchCard } from './match-card.tsx';
import { NoResults } from './no-results.tsx';
import { ThemedRows } from './themed-rows.tsx';
import { useBrowseResults, type BrowseResults } from './use-browse-results.ts';
import { useRecommendationContext } from './use-recommendation-context.ts';
import { useScrollReset } from './use-scroll-reset.ts';

const AnimatedList = Animated.createAnimatedComponent(FlashList<RecipeMatch>);

interface RecipeGridProps {
  query: string;
  /** Receives the list's vertical offset. */
  scrollOffset: SharedValue<number>;
  onChangeQuery: (query: string) => void;
  onMeasureTitle: (height: number) => void;
}

function renderMatch({ item, index }: ListRenderItemInfo<RecipeMatch>): ReactElement {
  return (
    <GridCell index={index}>
      <MatchCard {...item} />
    </GridCell>
  );
}

export const RecipeGrid = memo(function RecipeGrid({
  query,
  scrollOffset,
  onChangeQuery,
  onMeasureTitle,
}: RecipeGridProps): ReactElement {
  const catalogStatus = useClientState((state) => state.catalogStatus);
  const { filters } = useBrowseFilters();
  const results = useBrowseResults(query);
  const context = useRecommendationContext();
  const columnCount = useColumnCount();
  const refreshControl = useRefreshControl();
  const listRef = useScrollReset<RecipeMatch>(JSON.stringify([query, filters]));
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const isSearching = query !== '';
  const matches = useMemo(() => {
    if (catalogStatus !== 'ready') return [];
    return isSearching ? results.matches : orderMatches(results.matches, context);
  }, [catalogStatus, isSearching, results.matches, context]);

  const emptyStates = {
    loading: <GridSkeleton label="Loading recipes" />,
    failed: <DownloadError subject="the recipes" />,
    ready: <NoResults query={query} results={results} onChangeQuery={onChangeQuery} />,
  };
  return (
    <AnimatedList
      ref={listRef}
      data={matches}
      numColumns={columnCount}
      CellRendererComponent={ListCell}
      renderItem={renderMatch}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      ListHeaderComponent={
        <>
          <BrowseHeader onMeasureTitle={onMeasureTitle} />
          {matches.length > 0 && <ResultsHeader results={results} isSearching={isSearching} />}
        </>
      }
      ListEmptyComponent={emptyStates[catalogStatus]}
    />
  );
});

function ResultsHeader({
  results,
  isSearching,
}: {
  results: BrowseResults;
  isSearching: boolean;
}): ReactElement {
  const hasThemedRows = !isSearching && results.hasOnlyDietFilters;
  const countText = formatCount(results.matches.length, 'dinner');
  return (
    <View style={styles.header}>
      <BrowseNotices hiddenCount={results.hiddenCount} />
      {hasThemedRows && <ThemedRows matches={results.matches} />}
      {hasThemedRows ? (
        <Text role="heading" variant="heading" style={styles.count}>
          All {countText}
        </Text>
      ) : (
        <Text aria-live="polite" variant="eyebrow" color="textSecondary" style={styles.count}>
          {countText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  count: { paddingHorizontal: SPACING.screen },
});
