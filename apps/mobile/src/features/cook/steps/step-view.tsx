import { findTimer, getSteps, type CookSession } from '@weeknight/core/cooking/cook-session.ts';
import { EQUIPMENT } from '@weeknight/core/recipes/equipment.ts';
import { formatStepText } from '@weeknight/core/ingredients/format-step-text.ts';
import type { Step } from '@weeknight/core/recipes/recipe.ts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/text.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { MAX_CONTROL_FONT_SCALE } from '../../../ui/theme/typography.ts';
import { MIN_TIMER_PANEL_HEIGHT, TimerPanel } from '../timers/timer-panel.tsx';
import { useDisplayOptions } from '../use-display-options.ts';
import { FinishTime } from './finish-time.tsx';
import { formatStep } from './format-step.ts';
import { NextStepPreview } from './next-step-preview.tsx';
import { StepInstructions } from './step-instructions.tsx';
import { useReadAloud } from './use-read-aloud.ts';

export function StepView({ session, step }: { session: CookSession; step: Step }): ReactElement {
  const [bodyHeight, setBodyHeight] = useState(Infinity);
  const displayOptions = useDisplayOptions(session);
  const formattedStep = formatStep(session.recipe, step, displayOptions);
  const nextStep = getSteps(session)[session.stepIndex + 1];
  const timer = findTimer(session, session.stepIndex);
  const stepNumber = session.stepIndex + 1;
  const [equipmentName] = step.equipment;
  const spokenAmounts =
    formattedStep.amounts.length > 0 ? ` You need ${formattedStep.amounts.join(', ')}.` : '';
  useReadAloud(`Step ${stepNumber}. ${formattedStep.text}${spokenAmounts}`);

  return (
    <>
      <View style={styles.heading}>
        <Text
          role="heading"
          variant="eyebrow"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          Step {stepNumber} of {getSteps(session).length}
          {equipmentName && ` · ${EQUIPMENT[equipmentName].shortLabel}`}
        </Text>
        <FinishTime session={session} />
      </View>
      <View
        style={styles.body}
        onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)}
      >
        <StepInstructions
          step={formattedStep}
          canEnlarge={!timer}
          availableHeight={bodyHeight - (timer ? MIN_TIMER_PANEL_HEIGHT : 0)}
        />
        {timer && <TimerPanel timer={timer} />}
        {!timer && nextStep && (
          <NextStepPreview text={formatStepText(nextStep.text, displayOptions)} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
  },
  body: { flex: 1 },
});
