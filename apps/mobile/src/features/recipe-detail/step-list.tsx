import { describeDivision, formatInstructions } from '@weeknight/core/recipes/format-step.ts';
import type { Recipe } from '@weeknight/core/recipes/recipe.ts';
import type { CookStep } from '@weeknight/core/recipes/scale-strategy.ts';
import { formatDuration } from '@weeknight/core/time/format-duration.ts';
import Layers from 'lucide-react-native/icons/layers';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/use-account.ts';
import { Badge } from '../../ui/badge.tsx';
import { bindNumbersToUnits } from '../../ui/bind-numbers-to-units.ts';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { RecipeSectionHeader } from './recipe-section-header.tsx';
import type { StrategyTone } from './strategy-switch.tsx';

interface StepListProps {
  recipe: Recipe;
  steps: CookStep[];
  tone: StrategyTone;
}

function StepItem({
  recipe,
  step,
  tone,
}: Omit<StepListProps, 'steps'> & { step: CookStep }): ReactElement {
  const { units } = useAccount().user;
  const divisionText = describeDivision(step);
  return (
    <View accessible role="listitem" style={styles.step}>
      <Text variant="heading" color={tone} style={styles.number}>
        {step.sourceOrder}
      </Text>
      <View style={styles.body}>
        <View style={styles.labels}>
          <Text variant="subheading">{step.label}</Text>
          {step.timerSeconds !== null && (
            <Badge label={formatDuration(step.timerSeconds)} tone={tone} icon={Timer} />
          )}
          {divisionText !== null && <Badge label={divisionText} tone="highlight" icon={Layers} />}
        </View>
        <Text>{bindNumbersToUnits(formatInstructions(recipe, step, units))}</Text>
      </View>
    </View>
  );
}

/** A step that is repeated for each batch is listed once. */
export function StepList({ recipe, steps, tone }: StepListProps): ReactElement {
  return (
    <View style={styles.section}>
      <RecipeSectionHeader title="Steps" />
      <View role="list" aria-label="Steps" style={styles.list}>
        {steps
          .filter(({ batchNumber }) => (batchNumber ?? 1) === 1)
          .map((step) => (
            <StepItem key={step.sourceOrder} recipe={recipe} step={step} tone={tone} />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginVertical: SPACING.sm },
  list: { gap: SPACING.screen },
  step: { flexDirection: 'row', gap: SPACING.sm },
  number: { minWidth: 24 },
  body: { flex: 1, gap: 2 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
    minHeight: 30,
  },
});
