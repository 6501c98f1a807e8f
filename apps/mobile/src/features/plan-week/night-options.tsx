import { getEmptyReason } from '@weeknight/core/plan/proposal/hard-rules.ts';
import { listAlternatives } from '@weeknight/core/plan/proposal/list-alternatives.ts';
import type { ProposedNight } from '@weeknight/core/plan/proposal/proposal.ts';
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
import { EMPTY_REASON_MESSAGES } from './get-night-note.ts';
import type { Proposal } from './use-proposal.ts';

const ALTERNATIVE_COUNT = 3;

interface NightOptionsProps {
  plan: Plan;
  proposal: Proposal;
  night: ProposedNight;
  onClose: () => void;
}

/** The expanded part of a night's card: its load, clearing it, and alternative recipes. */
export function NightOptions({ plan, proposal, night, onClose }: NightOptionsProps): ReactElement {
  const alternatives = listAlternatives(plan, proposal.nights, night, ALTERNATIVE_COUNT);
  const isBusy = night.nightLoad === 'busy';

  function chooseRecipe(recipe: CatalogRecipe | null): void {
    proposal.setRecipe(night, recipe);
    onClose();
  }

  return (
    <Animated.View entering={FadeIn.duration(160)} style={styles.options}>
      <Divider />
      <ChipGroup>
        <Chip
          label={isBusy ? 'Mark as light' : 'Mark as busy'}
          icon={isBusy ? Leaf : Zap}
          onPress={() => proposal.toggleLoad(night)}
        />
        {night.recipe && <Chip label="Clear night" icon={X} onPress={() => chooseRecipe(null)} />}
      </ChipGroup>
      {alternatives.length > 0 ? (
        <Text role="heading" variant="eyebrow" color="textSecondary">
          Good alternatives
        </Text>
      ) : (
        <Text variant="small" color="textSecondary">
          {EMPTY_REASON_MESSAGES[getEmptyReason(plan, night.nightLoad)]}
        </Text>
      )}
      {alternatives.map((recipe) => (
        <RecipeRow
          key={recipe.id}
          recipe={recipe}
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
