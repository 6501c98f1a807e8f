import { findTimer, getSteps, type CookSession } from '@weeknight/core/cooking/cook-session.ts';
import { findBlockingTimer } from '@weeknight/core/cooking/find-blocking-timer.ts';
import { getEquipment } from '@weeknight/core/recipes/equipment.ts';
import {
  describeDivisionInstruction,
  formatInstructions,
  formatStepAmounts,
} from '@weeknight/core/recipes/format-step.ts';
import type { CookStep } from '@weeknight/core/recipes/scale-strategy.ts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../../hooks/use-account.ts';
import { Text } from '../../../ui/text.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { MAX_CONTROL_FONT_SCALE } from '../../../ui/theme/typography.ts';
import { MIN_TIMER_PANEL_HEIGHT, TimerPanel } from '../timers/timer-panel.tsx';
import { FinishTime } from './finish-time.tsx';
import { describeAmount } from './step-amounts.tsx';
import { StepInstructions } from './step-instructions.tsx';
import { CleanupNotice, WaitNotice } from './step-notices.tsx';
import { StepOutlook } from './step-outlook.tsx';
import { useReadAloud } from './use-read-aloud.ts';

export function StepView({
  session,
  step,
}: {
  session: CookSession;
  step: CookStep;
}): ReactElement {
  const [bodyHeight, setBodyHeight] = useState(Infinity);
  const [isCrowded, setIsCrowded] = useState(false);
  const { units } = useAccount().user;
  const text = formatInstructions(session.recipe, step, units);
  const amounts = formatStepAmounts(session.recipe, step, units);
  const divisionText = describeDivisionInstruction(step);
  const timer = findTimer(session, session.stepIndex);
  const [equipmentName] = step.equipment;
  const spokenAmounts = amounts.length > 0 && `You need ${amounts.map(describeAmount).join(', ')}.`;
  const blockingTimer = findBlockingTimer(session, session.stepIndex);
  const spokenWait = blockingTimer && `Wait for the ${blockingTimer.name} timer first.`;
  useReadAloud(
    [`Step ${step.order}.`, spokenWait, divisionText, text, spokenAmounts]
      .filter(Boolean)
      .join(' '),
  );

  return (
    <>
      <View style={styles.header}>
        <View style={styles.heading}>
          <Text
            role="heading"
            variant="eyebrow"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            Step {step.order} of {getSteps(session).length}
            {equipmentName && ` · ${getEquipment(equipmentName).shortLabel}`}
          </Text>
          <FinishTime session={session} />
        </View>
        <WaitNotice session={session} pageIndex={session.stepIndex} />
      </View>
      <View
        style={styles.body}
        onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)}
      >
        <StepInstructions
          text={text}
          divisionText={divisionText}
          amounts={amounts}
          canEnlarge={!timer}
          isHandsFree={session.isHandsFree}
          availableHeight={bodyHeight - (timer ? MIN_TIMER_PANEL_HEIGHT : 0)}
          onOverflow={() => setIsCrowded(true)}
        >
          {isCrowded && !session.isHandsFree && <CleanupNotice session={session} />}
        </StepInstructions>
        {timer ? <TimerPanel timer={timer} /> : <StepOutlook session={session} />}
      </View>
      {!isCrowded && <CleanupNotice session={session} isPinned />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  body: { flex: 1 },
});
