import type { ReviewItem } from '@weeknight/core/grocery/grocery-review.ts';
import type { ReviewStatus } from '@weeknight/core/grocery/review-candidates.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/button.tsx';
import { ListGroup } from '../../../ui/list-group.tsx';
import { SectionHeader } from '../../../ui/section-header.tsx';
import { MIN_TARGET_SIZE, SPACING } from '../../../ui/theme/tokens.ts';
import { ReviewRow } from './review-row.tsx';
import type { SetSelected } from './use-review.ts';

const TITLES: Record<ReviewStatus, string> = {
  needed: 'To buy',
  staple: 'You probably have',
  excluded: 'Left off earlier',
  listed: 'Already added',
};

interface ReviewSectionProps {
  status: ReviewStatus;
  items: ReviewItem[];
  selectedIds: ReadonlySet<string>;
  setSelected: SetSelected;
}

export function ReviewSection({
  status,
  items,
  selectedIds,
  setSelected,
}: ReviewSectionProps): ReactNode {
  if (items.length === 0) return null;
  const isFullySelected = items.every(({ id }) => selectedIds.has(id));
  const toggleLabel = isFullySelected ? 'Deselect all' : 'Select all';
  const hasToggle = status !== 'listed' && items.length > 1;

  return (
    <View>
      <SectionHeader
        title={TITLES[status]}
        size="small"
        style={styles.header}
        trailing={
          hasToggle && (
            <Button
              label={toggleLabel}
              aria-label={`${toggleLabel}: ${TITLES[status]}`}
              variant="text"
              size="small"
              style={styles.toggle}
              onPress={() => setSelected(items, !isFullySelected)}
            />
          )
        }
      />
      <ListGroup>
        {items.map((item) => (
          <ReviewRow
            key={item.id}
            item={item}
            isSelected={selectedIds.has(item.id)}
            setSelected={setSelected}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.xs },
  toggle: { paddingHorizontal: 0 },
});
