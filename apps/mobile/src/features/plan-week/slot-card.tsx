import type { Evening } from '@weeknight/core/plan/night-load.ts';
import { canToggleLock, type PlanSlot } from '@weeknight/core/proposal/proposal.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import type { Plan } from '../plan/use-plan.ts';
import { openRecipe } from '../recipe-detail/open-recipe.ts';
import { SlotOptions } from './slot-options.tsx';
import { SlotSummary } from './slot-summary.tsx';
import type { Proposal } from './use-proposal.ts';

interface SlotCardProps {
  plan: Plan;
  proposal: Proposal;
  slot: PlanSlot;
  evening: Evening;
}

export function SlotCard({ plan, proposal, slot, evening }: SlotCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const hasLargeText = useHasLargeText();
  const { recipe, status } = slot;
  const weekday = formatCalendarDate(slot.date, 'weekday');
  const isLocked = status === 'locked' || status === 'fixed';
  const isReadOnly = isLocked && !recipe;

  return (
    <Card isPadded={false}>
      <View style={[styles.content, !hasLargeText && styles.row]}>
        <Pressable
          disabled={isReadOnly}
          style={[styles.summary, hasLargeText ? styles.stackedSummary : styles.inlineSummary]}
          onPress={() => (recipe ? openRecipe(recipe) : setIsExpanded(!isExpanded))}
        >
          <SlotSummary plan={plan} slot={slot} evening={evening} />
        </Pressable>
        <View style={hasLargeText ? styles.buttonRow : styles.buttonColumn}>
          {!isLocked && (
            <IconButton
              icon={isExpanded ? ChevronUp : RefreshCw}
              label={`Swap ${weekday}`}
              tone="plain"
              aria-expanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
          {canToggleLock(plan, slot) && (
            <IconButton
              icon={isLocked ? Lock : LockOpen}
              label={`${isLocked ? 'Unlock' : 'Lock'} ${weekday}`}
              tone="plain"
              color={isLocked ? 'accent' : 'textSecondary'}
              onPress={() => proposal.toggleLock(slot)}
            />
          )}
        </View>
      </View>
      {isExpanded && !isLocked && (
        <SlotOptions
          plan={plan}
          proposal={proposal}
          slot={slot}
          onClose={() => setIsExpanded(false)}
        />
      )}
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
