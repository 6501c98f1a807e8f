import type { RecipeLine } from '@weeknight/core/import/recipe-content.ts';
import { listStepTimers } from '@weeknight/core/import/steps/timed-steps.ts';
import { formatDuration } from '@weeknight/core/time/format-duration.ts';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../ui/badge.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';

export const StepRow = memo(function StepRow({
  step,
  stepNumber,
}: {
  step: RecipeLine;
  stepNumber: number;
}): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="subheading" color="accent" style={styles.stepNumber}>
        {stepNumber}
      </Text>
      <View style={styles.content}>
        {step.text.trim() === '' ? (
          <Text color="textSecondary">Empty step</Text>
        ) : (
          <Text>{step.text}</Text>
        )}
        {listStepTimers(step).map((timerSeconds, index) => (
          <Badge key={index} icon={Timer} tone="highlight" label={formatDuration(timerSeconds)} />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  stepNumber: { minWidth: 20 },
  content: { flex: 1, alignItems: 'flex-start', gap: SPACING.sm },
});
