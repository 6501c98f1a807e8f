import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/icon-button.tsx';
import { StepProgress } from '../../ui/step-progress.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';

const STEP_COUNT = 3;

interface OnboardingHeaderProps {
  stepIndex: number;
  onBack: () => void;
}

export function OnboardingHeader({ stepIndex, onBack }: OnboardingHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      <StepProgress stepIndex={stepIndex} stepCount={STEP_COUNT} style={styles.progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.xs,
  },
  progress: { flex: 1 },
});
