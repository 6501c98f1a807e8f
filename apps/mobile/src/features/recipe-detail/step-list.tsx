import type { DisplayOptions } from '@weeknight/core/quantities/scale.ts';
import { formatStepText } from '@weeknight/core/ingredients/format-step-text.ts';
import type { Step } from '@weeknight/core/recipes/recipe.ts';
import { formatDuration } from '@weeknight/core/time/format-duration.ts';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import type { StrategyTone } from './strategy-switch.tsx';

interface StepListProps {
  steps: Step[];
  tone: StrategyTone;
  displayOptions: DisplayOptions;
}

export function StepList({ steps, tone, displayOptions }: StepListProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader title="Steps" />
      <View role="list" aria-label="Steps" style={styles.list}>
        {steps.map((step) => (
          <View key={step.order} accessible role="listitem" style={styles.step}>
            <Text variant="heading" color={tone} style={styles.number}>
              {step.order}
            </Text>
            <View style={styles.body}>
              <View style={styles.labels}>
                <Text variant="subheading">{step.label}</Text>
                {step.timerSeconds !== null && (
                  <Badge label={formatDuration(step.timerSeconds)} tone={tone} icon={Timer} />
                )}
              </View>
              <Text>{formatStepText(step.text, displayOptions)}</Text>
            </View>
          </View>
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
    minHeight: 30,
  },
});
