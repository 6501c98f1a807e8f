import { getEmptyReason } from '@weeknight/core/proposal/hard-rules.ts';
import { listAlternatives } from '@weeknight/core/proposal/list-alternatives.ts';
import type { PlanSlot } from '@weeknight/core/proposal/proposal.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import Leaf from 'lucide-react-native/icons/leaf';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Chip, ChipGroup } from '../../ui/chip.tsx';
import { Divider } from '../../ui/divider.tsx';
import { RecipeRow } from '../../ui/recipes/recipe-row.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import type { Plan } from '../plan/use-plan.ts';
import { EMPTY_REASON_MESSAGES } from './get-slot-note.ts';
import type { Proposal } from './use-proposal.ts';

const ALTERNATIVE_COUNT = 3;

interface SlotOptionsProps {
  plan: Plan;
  proposal: Proposal;
  slot: PlanSlot;
  onClose: () => void;
}

/** The expanded part of a slot's card: its load, clearing it, and alternative recipes. */
export function SlotOptions({ plan, proposal, slot, onClose }: SlotOptionsProps): ReactElement {
  const alternatives = listAlternatives(plan, proposal.slots, slot, ALTERNATIVE_COUNT);
  const isBusy = slot.nightLoad === 'busy';

  function chooseRecipe(recipe: CatalogRecipe | null): void {
    proposal.setRecipe(slot, recipe);
    onClose();
  }

  return (
    <Animated.View entering={FadeIn.duration(160)} style={styles.options}>
      <Divider />
      <ChipGroup>
        <Chip
          label={isBusy ? 'Mark as light' : 'Mark as busy'}
          icon={isBusy ? Leaf : Zap}
          onPress={() => proposal.toggleLoad(slot)}
        />
        {slot.recipe && <Chip label="Clear night" icon={X} onPress={() => chooseRecipe(null)} />}
      </ChipGroup>
      {alternatives.length > 0 ? (
        <Text role="heading" variant="eyebrow" color="textSecondary">
          Good alternatives
        </Text>
      ) : (
        <Text variant="small" color="textSecondary">
          {EMPTY_REASON_MESSAGES[getEmptyReason(plan, slot.nightLoad)]}
        </Text>
      )}
      {alternatives.map((recipe) => (
        <RecipeRow
          key={recipe.id}
          recipe={recipe}
          servings={slot.servings}
          aria-label={`Choose ${recipe.title}`}
          onPress={() => chooseRecipe(recipe)}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm, paddingHorizontal: 14, paddingBottom: 14 },
});
