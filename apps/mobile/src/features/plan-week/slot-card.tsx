import { canToggleLock, type PlanSlot } from '@weeknight/core/proposal/proposal.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { openRecipe } from '../../navigation/open-recipe.ts';
import { SlotSummary } from './slot-summary.tsx';
import type { Proposal } from './use-proposal.ts';

interface SlotCardProps {
  proposal: Proposal;
  slot: PlanSlot;
  reason: string | null;
}

export function SlotCard({ proposal, slot, reason }: SlotCardProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const { date, recipe, status } = slot;
  const weekday = formatCalendarDate(date, 'weekday');
  const isFixed = status === 'fixed';
  const isLocked = isFixed || status === 'locked';

  function openSwapSheet(): void {
    router.push(`/plan/swap?date=${date}`);
  }

  return (
    <Card isPadded={false} style={[styles.content, !hasLargeText && styles.row]}>
      <Pressable
        disabled={isFixed && !recipe}
        style={[styles.summary, hasLargeText ? styles.stackedSummary : styles.inlineSummary]}
        onPress={() => (recipe ? openRecipe(recipe) : openSwapSheet())}
      >
        <SlotSummary context={proposal.context} slot={slot} reason={reason} />
      </Pressable>
      <View style={hasLargeText ? styles.buttonRow : styles.buttonColumn}>
        {!isFixed && (
          <IconButton
            icon={RefreshCw}
            label={`Swap ${weekday}`}
            tone="plain"
            onPress={openSwapSheet}
          />
        )}
        {canToggleLock(proposal.context, slot) && (
          <IconButton
            icon={isLocked ? Lock : LockOpen}
            label={`${isLocked ? 'Unlock' : 'Lock'} ${weekday}`}
            tone="plain"
            color={isLocked ? 'accent' : 'textSecondary'}
            onPress={() => proposal.toggleLock(slot)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.sm, paddingLeft: 10, paddingRight: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  // A read-only slot is information, so it is not dimmed like a disabled control.
  summary: { opacity: 1 },
  stackedSummary: { paddingHorizontal: SPACING.sm },
  inlineSummary: { flex: 1 },
  buttonRow: { flexDirection: 'row', justifyContent: 'flex-end' },
  buttonColumn: { marginVertical: -SPACING.xs },
});
