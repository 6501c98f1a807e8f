import type { RecipeMatch } from '@weeknight/core/search/filter-recipes.ts';
import { buildThemedRows } from '@weeknight/core/search/themed-rows.ts';
import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAccount } from '../../hooks/use-account.ts';
import { useSpareStock } from '../../hooks/use-spare-stock.ts';
import { useColumnCount } from '../../ui/grid.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { MatchCard } from './match-card.tsx';
import { useRecommendationContext } from './use-recommendation-context.ts';

/** Whole cards fill this part of the screen's width, so that the next card is partly visible. */
const WHOLE_CARDS_WIDTH_RATIO = 0.79;
const MIN_CARD_WIDTH = 154;

/** Carousels drawn from `matches`, with a new selection each day. */
export function ThemedRows({ matches }: { matches: RecipeMatch[] }): ReactElement[] {
  const context = useRecommendationContext();
  const stock = useSpareStock();
  const { defaultServings } = useAccount().user;
  const columnCount = useColumnCount();
  const { width } = useWindowDimensions();
  const cardWidth = Math.max(MIN_CARD_WIDTH, (width * WHOLE_CARDS_WIDTH_RATIO) / columnCount);
  const rows = useMemo(
    () =>
      buildThemedRows(
        matches.map(({ recipe }) => recipe),
        { ...context, stock, defaultServings },
      ),
    [matches, context, stock, defaultServings],
  );

  return rows.map((row) => (
    <View key={row.title} style={styles.row}>
      <SectionHeader title={row.title} subtitle={row.subtitle} style={styles.title} />
      <FlatList
        horizontal
        data={row.matches}
        initialNumToRender={columnCount + 1}
        windowSize={3}
        keyExtractor={({ recipe }) => recipe.id}
        renderItem={({ item }) => (
          <View style={{ width: cardWidth }}>
            <MatchCard {...item} />
          </View>
        )}
        ItemSeparatorComponent={CardSeparator}
        snapToInterval={cardWidth + SPACING.md}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.cards}
      />
    </View>
  ));
}

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, paddingBottom: SPACING.sm },
  title: { paddingHorizontal: SPACING.screen },
  cards: { paddingHorizontal: SPACING.screen },
  separator: { width: SPACING.md },
});
