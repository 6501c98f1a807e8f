import { FlashList } from '@shopify/flash-list';
import {
  type ArchiveItemResult,
  SKIP_REASON_LABELS,
  WARNING_LABELS,
} from '@weeknight/core/archives/archive-import.ts';
import { buildRecipeImage } from '@weeknight/core/import/recipe-image.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClientState } from '../../hooks/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { Chip, ChipGroup } from '../../ui/chip.tsx';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { ListCell } from '../../ui/list-cell.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { RecipeImage } from '../../ui/recipes/recipe-image.tsx';
import { Screen } from '../../ui/screen.tsx';
import { RADII, SPACING } from '../../ui/theme/tokens.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';

const THUMBNAIL_SIZE = 56;

interface SummaryScreenProps {
  items: ArchiveItemResult[];
  onClose: () => void;
}

function describeOutcome(addedCount: number, warningCount: number): string {
  if (addedCount === 0) return 'No recipe was added from this file.';
  return warningCount > 0
    ? 'They’re in Collections, under Imported. Some are worth a look before you cook.'
    : 'Find everything in Collections, under Imported.';
}

/** Closes the import's screens first, so that Back leads to the tab that the user came from. */
function openImportedRecipes(): void {
  if (router.canDismiss()) router.dismissAll();
  router.push('/collection/imported');
}

export function SummaryScreen({ items, onClose }: SummaryScreenProps): ReactElement {
  const addedItems = items.filter(({ skipReason }) => skipReason === null);
  const warnedItems = addedItems.filter(({ warnings }) => warnings.length > 0);
  const groups = [
    { label: 'Needs a look', items: warnedItems },
    { label: 'Added', items: addedItems },
    { label: 'Skipped', items: items.filter(({ skipReason }) => skipReason !== null) },
  ].filter((group) => group.items.length > 0);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const title =
    addedItems.length > 0 ? `${formatCount(addedItems.length, 'recipe')} came in` : 'Nothing new';
  useAnnouncement(title);

  function closeSummary(navigate: () => void): void {
    navigate();
    onClose();
  }

  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader variant="close" onDismiss={() => closeSummary(navigateBack)} />}
      footer={<Button label="See your recipes" onPress={() => closeSummary(openImportedRecipes)} />}
    >
      <FlashList
        data={groups[selectedIndex]?.items ?? []}
        CellRendererComponent={ListCell}
        renderItem={({ item }) => <ResultRow item={item} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <LargeTitle
              title={title}
              subtitle={describeOutcome(addedItems.length, warnedItems.length)}
            />
            <ChipGroup>
              {groups.map((group, index) => (
                <Chip
                  key={group.label}
                  role="radio"
                  label={`${group.label} · ${group.items.length}`}
                  isSelected={index === selectedIndex}
                  onPress={() => setSelectedIndex(index)}
                />
              ))}
            </ChipGroup>
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}

function ResultRow({
  item: { title, recipeId, skipReason, warnings },
}: {
  item: ArchiveItemResult;
}): ReactElement {
  const row = useClientState((state) => state.sharedRows.importedRecipes.get(recipeId ?? ''));
  const labels = skipReason
    ? [SKIP_REASON_LABELS[skipReason]]
    : warnings.map((warning) => WARNING_LABELS[warning]);
  return (
    <View style={styles.row}>
      <ListRow
        title={title}
        subtitle={labels.join(' · ') || undefined}
        leading={
          recipeId ? (
            <RecipeImage
              image={buildRecipeImage({ title, imagePath: row?.imagePath ?? null })}
              style={styles.thumbnail}
            />
          ) : (
            <IconCircle icon={FileX} tone="neutral" size={THUMBNAIL_SIZE} />
          )
        }
        onPress={recipeId ? () => router.push(`/recipe/${recipeId}`) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xs },
  row: { paddingHorizontal: SPACING.xs },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.control },
});
