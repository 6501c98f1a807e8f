import { findGroupRecipe, listDateGroups } from '@weeknight/core/plan/plan-queries.ts';
import { addCalendarDays } from '@weeknight/core/time/calendar-date.ts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { InlineAction } from '../../ui/inline-action.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { createThemedStyles } from '../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../ui/theme/tokens.ts';
import { buildEntryHref } from '../plan/build-entry-href.ts';
import type { Plan } from '../plan/use-plan.ts';
import { useMarkGroupCooked } from './use-mark-group-cooked.ts';

/** Asks about yesterday's recipe until it is marked cooked, moved or removed. */
export function SkippedEntryPrompt({ plan }: { plan: Plan }): ReactElement | null {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const markGroupCooked = useMarkGroupCooked();
  const group = listDateGroups(plan, addCalendarDays(plan.today, -1)).find(
    ({ kind, cookedAt }) => kind === 'recipe' && cookedAt === null,
  );
  const recipe = group && findGroupRecipe(plan.recipesById, group);
  if (!recipe) return null;

  return (
    <View style={styles.prompt}>
      <Pressable
        style={[styles.labels, hasLargeText ? styles.stackedLabels : styles.inlineLabels]}
        onPress={() => router.push(buildEntryHref('entry', group))}
      >
        <Text variant="smallStrong" color="highlight">
          Skipped last night?
        </Text>
        <Text variant="caption" numberOfLines={hasLargeText ? 3 : 1}>
          {recipe.title}
        </Text>
      </Pressable>
      <InlineAction
        label="Move"
        color="highlight"
        onPress={() => router.push(buildEntryHref('move', group))}
      />
      <InlineAction
        label="Made it"
        color="highlight"
        onPress={() => markGroupCooked(group, recipe)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
    backgroundColor: colors.highlightSubtle,
  },
  labels: { paddingVertical: 6 },
  inlineLabels: { flex: 1 },
  stackedLabels: { width: '100%' },
}));
