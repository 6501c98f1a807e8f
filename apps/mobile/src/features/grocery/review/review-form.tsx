import { REVIEW_STATUSES, type ReviewSource } from '@weeknight/core/grocery/review-candidates.ts';
import { formatCount, formatList } from '@weeknight/core/text/format-text.ts';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { playSuccessHaptic } from '../../../ui/haptics.ts';
import { navigateBack } from '../../../ui/navigate-back.ts';
import { RecipeImage } from '../../../ui/recipes/recipe-image.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { RADII, SPACING } from '../../../ui/theme/tokens.ts';
import { useShowToast } from '../../../ui/toast/toast-provider.tsx';
import type { ReviewParams } from './resolve-review-request.ts';
import { ReviewSection } from './review-section.tsx';
import { useReview } from './use-review.ts';

export const REVIEW_TITLE = 'Add to groceries';

function describeSources(sources: ReviewSource[]): string | undefined {
  const [firstSource] = sources;
  if (!firstSource) return undefined;
  if (sources.length > 1) return `For ${sources.length} upcoming dinners`;
  return `${firstSource.recipe.title} · ${formatCount(firstSource.servings, 'serving')}`;
}

export function ReviewForm({ params }: { params: ReviewParams }): ReactElement {
  const showToast = useShowToast();
  const { sources, restrictedTitles, items, selectedIds, setSelected, addSelectedItems } =
    useReview(params);
  const countText = formatCount(selectedIds.size, 'item');
  const statuses = new Set(items.map((item) => item.status));

  function acceptReview(): void {
    addSelectedItems();
    navigateBack();
    if (selectedIds.size === 0) return;
    playSuccessHaptic();
    showToast({ message: `${countText} added to Groceries` });
  }

  return (
    <Sheet
      title={REVIEW_TITLE}
      subtitle={describeSources(sources)}
      footer={
        selectedIds.size > 0 ? (
          <Button label={`Add ${countText}`} onPress={acceptReview} />
        ) : (
          <Button label="Done" variant="secondary" onPress={acceptReview} />
        )
      }
    >
      {sources.length > 1 && (
        <View style={styles.images}>
          {sources.map(({ recipe, planEntryId }) => (
            <RecipeImage key={planEntryId} image={recipe.image} style={styles.image} />
          ))}
        </View>
      )}
      {restrictedTitles.length > 0 && (
        <Banner
          icon={Lock}
          message={`Not included without Weeknight Plus: ${formatList(restrictedTitles)}.`}
        />
      )}
      {statuses.has('listed') && !statuses.has('needed') && (
        <Banner tone="success" icon={Check} message="Your list is up to date." />
      )}
      {items.length === 0 && restrictedTitles.length === 0 && (
        <EmptyState
          icon={CalendarPlus}
          title="Nothing to add"
          message="Plan an upcoming dinner and its ingredients will show up here."
        />
      )}
      {REVIEW_STATUSES.map((status) => (
        <ReviewSection
          key={status}
          status={status}
          items={items.filter((item) => item.status === status)}
          selectedIds={selectedIds}
          setSelected={setSelected}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  images: { flexDirection: 'row', gap: SPACING.sm },
  image: { flex: 1, maxWidth: 88, aspectRatio: 1, borderRadius: RADII.control },
});
