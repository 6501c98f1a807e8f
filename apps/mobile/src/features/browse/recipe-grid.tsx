import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { diversifyMatches } from '@weeknight/core/search/diversify-matches.ts';
import type { RecipeMatch } from '@weeknight/core/search/filter-recipes.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRefreshControl } from '../../hooks/use-refresh-control.tsx';
import { GridCell, useColumnCount } from '../../ui/grid.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useBrowseFilters } from './browse-filters-provider.tsx';
import { BrowseNotices } from './browse-notices.tsx';
import { MatchCard } from './match-card.tsx';
import { NoResults } from './no-results.tsx';
import { ThemedRows } from './themed-rows.tsx';
import { useBrowseResults } from './use-browse-results.ts';
import { useScrollReset } from './use-scroll-reset.ts';

interface RecipeGridProps {
  query: string;
  onChangeQuery: (query: string) => void;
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
  onChangeQuery,
}: RecipeGridProps): ReactElement {
  const { filters } = useBrowseFilters();
  const results = useBrowseResults(query);
  const columnCount = useColumnCount();
  const refreshControl = useRefreshControl();
  const listRef = useScrollReset<RecipeMatch>(JSON.stringify([query, filters]));
  const isSearching = query !== '';
  const hasThemedRows =
    !isSearching && filters.maxMinutes === null && filters.maxEquipmentCount === null;
  const matches = useMemo(
    () => (isSearching ? results.matches : diversifyMatches(results.matches)),
    [isSearching, results.matches],
  );
  const countText = formatCount(matches.length, 'dinner');

  if (matches.length === 0)
    return <NoResults query={query} results={results} onChangeQuery={onChangeQuery} />;
  return (
    <FlashList
      ref={listRef}

      data={matches}
      numColumns={columnCount}
      renderItem={renderMatch}

      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      ListHeaderComponent={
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
      }
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  count: { paddingHorizontal: SPACING.screen },
});
