import { findGroupConflicts } from '@weeknight/core/plan/group-conflicts.ts';
import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEaters } from '../../hooks/use-eaters.ts';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { AdaptationSummary } from '../../ui/recipes/adaptation-summary.tsx';
import { SignatureBadge } from '../../ui/recipes/signature-badge.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window.ts';
import { useIsShortWindow } from '../../ui/use-is-short-window.ts';
import { ConflictLine } from '../plan/conflict-line.tsx';
import { getEntryAppearance } from '../plan/entry-appearance.ts';
import { EntryImage } from '../plan/entry-thumbnail.tsx';
import type { Plan } from '../plan/use-plan.ts';
import { EditEntryButton } from './edit-entry-button.tsx';
import { EntryButtons } from './entry-buttons.tsx';
import { openEntry } from './open-entry.ts';
import { useEntryCaption } from './use-entry-caption.ts';

/** A longer title is set smaller, so that it takes two lines beside the image. */
const MAX_LARGE_TITLE_LENGTH = 22;

interface MainEntryProps {
  plan: Plan;
  group: PlanGroup;
  date: CalendarDate;
}

/** The first entry of the selected date. Its image is beside the labels, or below large text. */
export function MainEntry({ plan, group, date }: MainEntryProps): ReactElement {
  const appearance = getEntryAppearance(plan, group);
  const { title, recipe } = appearance;
  const caption = useEntryCaption(group, recipe);
  const eaters = useEaters();
  const hasLargeText = useHasLargeText();
  const isShort = useIsShortWindow();
  const isDense = isShort && !hasLargeText;
  const hasSmallTitle = useIsNarrowWindow() || isShort || title.length > MAX_LARGE_TITLE_LENGTH;
  const sideImageStyle =
    group.kind === 'recipe' && !isShort ? styles.largeImage : styles.smallImage;
  const isToday = date === plan.today;
  // An icon alone does not fill the card's width.
  const showsImage = !hasLargeText || Boolean(recipe ?? appearance.bundledImage);

  return (
    <View style={hasLargeText ? styles.column : styles.row}>
      {showsImage && (
        <Pressable
          aria-label={`View ${title}`}
          style={[styles.image, hasLargeText ? styles.bottomImage : sideImageStyle]}
          onPress={() => openEntry(group, recipe)}
        >
          <EntryImage
            appearance={appearance}
            iconSize={44}
            resolution="large"
            style={StyleSheet.absoluteFill}
          />
          {recipe?.requiresEntitlement && !isDense && <SignatureBadge requiresEntitlement />}
        </Pressable>
      )}
      <View
        style={[
          styles.details,
          !hasLargeText && styles.sideDetails,
          isDense && styles.denseDetails,
        ]}
      >
        <Pressable style={styles.labels} onPress={() => openEntry(group, recipe)}>
          <Text variant="eyebrow" color={isToday ? 'accent' : 'textSecondary'}>
            {isToday ? 'Tonight' : formatCalendarDate(date, 'weekday')}
          </Text>
          <Text variant={hasSmallTitle ? 'subheading' : 'heading'} numberOfLines={4}>
            {title}
          </Text>
          <Text variant={isDense ? 'caption' : 'small'} color="textSecondary">
            {caption}
          </Text>
          {recipe && <AdaptationSummary recipe={recipe} />}
          {/* Large text pushes the full warning below the card off the screen. */}
          {hasLargeText && <ConflictLine conflicts={findGroupConflicts(plan, group, eaters)} />}
        </Pressable>
        {group.kind === 'recipe' && (
          <EntryButtons group={group} recipe={recipe} date={date} today={plan.today} />
        )}
        <EditEntryButton
          group={group}
          title={title}
          style={[styles.editButton, isDense && styles.denseEditButton]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flexDirection: 'column-reverse' },
  image: { alignItems: 'flex-start', padding: 10 },
  smallImage: { width: '32%', minHeight: 112 },
  largeImage: { width: '43%', minHeight: 176 },
  bottomImage: { aspectRatio: 2 },
  details: { justifyContent: 'space-between', gap: SPACING.sm, padding: SPACING.md },
  sideDetails: { flex: 1 },
  denseDetails: { gap: 6, paddingVertical: SPACING.sm },
  labels: { gap: 2, paddingTop: 2 },
  editButton: { position: 'absolute', top: 0, right: SPACING.xs },
  denseEditButton: { justifyContent: 'flex-start', paddingTop: SPACING.sm },
});
