import { buildUpdateMutation } from '@weeknight/core/plan/plan-edits.ts';
import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { CheckCircle } from '../../ui/check-circle.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme/tokens.ts';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window.ts';
import { useCookValue } from '../cook/session/use-cook-session.ts';
import { useStartCooking } from '../cook/use-start-cooking.ts';
import { buildEntryHref } from '../plan/build-entry-href.ts';
import { usePlanEditor } from '../plan/use-plan-editor.ts';
import { isSessionOfGroup } from './is-session-of-group.ts';
import { openEntry } from './open-entry.ts';
import { useMarkGroupCooked } from './use-mark-group-cooked.ts';

interface EntryButtonsProps {
  group: PlanGroup;
  /** Null if it was deleted. */
  recipe: CatalogRecipe | null;
  date: CalendarDate;
  today: CalendarDate;
}

/** The main action of a planned recipe, and from its date on, marking it cooked. */
export function EntryButtons(props: EntryButtonsProps): ReactElement {
  const { group, recipe, date, today } = props;
  const { applyEdit } = usePlanEditor();
  const markGroupCooked = useMarkGroupCooked();
  const { icon, ...mainAction } = useMainAction(props);
  const hasIcon = !useIsNarrowWindow();

  function markUncooked(): void {
    applyEdit(() => [buildUpdateMutation(group, { cookedAt: null })], 'Marked as not cooked');
  }

  if (group.cookedAt !== null) {
    return (
      <Pressable role="checkbox" aria-checked style={styles.row} onPress={markUncooked}>
        <CheckCircle isChecked />
        <Text variant="bodyStrong" color="success">
          Cooked
        </Text>
      </Pressable>
    );
  }
  return (
    <View style={styles.row}>
      <Button {...mainAction} icon={hasIcon ? icon : undefined} style={styles.button} />
      {recipe && !recipe.requiresEntitlement && date <= today && (
        <IconButton
          icon={Check}
          label="Mark as cooked"
          onPress={() => markGroupCooked(group, recipe)}
        />
      )}
    </View>
  );
}

function useMainAction({
  group,
  recipe,
  date,
  today,
}: EntryButtonsProps): ComponentProps<typeof Button> {
  const startCooking = useStartCooking();
  const isCooking = useCookValue(({ context }) => isSessionOfGroup(context, group));
  const { strategy: strategyName, servings } = group;

  if (isCooking) return { label: 'Resume', onPress: () => router.navigate('/cook') };
  if (!recipe || recipe.requiresEntitlement) {
    const href = buildEntryHref('choose', group);
    return { label: 'Replace', icon: RefreshCw, onPress: () => router.push(href) };
  }
  if (date < today) {
    const href = buildEntryHref('move', group);
    return {
      label: 'Move',
      icon: CalendarDays,
      variant: 'subtle',
      onPress: () => router.push(href),
    };
  }
  if (recipe.strategies[strategyName].steps.length === 0)
    return { label: 'View', onPress: () => openEntry(group, recipe) };
  return {
    label: 'Cook',
    icon: Play,
    onPress: () => startCooking({ recipe, strategyName, servings }),
  };
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: MIN_TARGET_SIZE },
  button: { flex: 1, minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.sm },
});
