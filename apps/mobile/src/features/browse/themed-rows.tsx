import type { RecipeMatch } from '@weeknight/core/search/filter-recipes.ts';
import { buildThemedRows } from '@weeknight/core/search/themed-rows.ts';
import { parseCalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useToday } from '../../hooks/use-today.ts';
import { useColumnCount } from '../../ui/grid.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { MatchCard } from './match-card.tsx';

/** Whole cards fill this part of the screen's width, so that the next card is partly visible. */
const WHOLE_CARDS_WIDTH_RATIO = 0.79;
const MIN_CARD_WIDTH = 154;

/** Carousels drawn from `matches`, with a new selection each day. */
export function ThemedRows({ matches }: { matches: RecipeMatch[] }): ReactElement[] {
  const today = useToday();
  const columnCount = useColumnCount();
  const { width } = useWindowDimensions();
  const cardWidth = Math.max(MIN_CARD_WIDTH, (width * WHOLE_CARDS_WIDTH_RATIO) / columnCount);
  const rows = useMemo(
    () =>
      buildThemedRows(
        matches.map(({ recipe }) => recipe),
        parseCalendarDate(today).getTime(),
      ),
    [matches, today],
  );

  return rows.map((row) => (
    <View key={row.title} style={styles.row}>
      <SectionHeader title={row.title} style={styles.title} />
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
