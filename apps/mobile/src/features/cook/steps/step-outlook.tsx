import { getSteps, type CookSession } from '@weeknight/core/cooking/cook-session.ts';
import { formatStepPreview } from '@weeknight/core/recipes/format-step.ts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAccount } from '../../../hooks/use-account.ts';
import { Text } from '../../../ui/text.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { getMinTimelineHeight, StepTimeline } from './step-timeline.tsx';

const PREVIEW_HEIGHT = 80;

/** Shows the current step on the timeline, and then the next step, as far as the height allows. */
export function StepOutlook({ session }: { session: CookSession }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { units } = useAccount().user;
  const [availableHeight, setAvailableHeight] = useState(0);
  const steps = getSteps(session);
  const nextStep = steps[session.stepIndex + 1];
  const spareHeight = availableHeight - SPACING.md - getMinTimelineHeight(steps);
  const previewHeight = PREVIEW_HEIGHT * fontScale;
  const hasPreview = nextStep !== undefined && spareHeight >= previewHeight;
  const timelineHeight = availableHeight - SPACING.md - (hasPreview ? previewHeight : 0);
  return (
    <View
      style={styles.area}
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      {spareHeight >= 0 && (
        <StepTimeline steps={steps} stepIndex={session.stepIndex} maxHeight={timelineHeight} />
      )}
      {hasPreview && (
        <View style={styles.preview}>
          <Text variant="eyebrow" color="textSecondary">
            Up next
          </Text>
          <Text color="textSecondary" numberOfLines={2}>
            {formatStepPreview(session.recipe, nextStep, units)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.xs,
  },
  preview: { gap: 2 },
});
