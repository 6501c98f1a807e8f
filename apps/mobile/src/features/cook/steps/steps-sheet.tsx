import { findTimer, getSteps } from '@weeknight/core/cooking/cook-session.ts';
import { formatStepText } from '@weeknight/core/ingredients/format-step-text.ts';
import { Redirect, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Sheet } from '../../../ui/sheet.tsx';
import { THEMES } from '../../../ui/theme/tokens.ts';
import { ColorSchemeOverride } from '../../../ui/theme/use-theme.ts';
import type { CookSnapshot } from '../session/cook-machine.ts';
import { getPageIndex } from '../session/get-page-index.ts';
import { useCookSnapshot } from '../session/use-cook-session.ts';
import { useOpenStep } from '../session/use-open-step.ts';
import { useDisplayOptions } from '../use-display-options.ts';
import { StepRow } from './step-row.tsx';

/** The native sheet shows this color below the content, in the bottom inset. */
const SCREEN_OPTIONS = { contentStyle: { backgroundColor: THEMES.dark.colors.background } };

function StepList({ snapshot }: { snapshot: CookSnapshot }): ReactElement {
  const session = snapshot.context;
  const displayOptions = useDisplayOptions(session);
  const openStep = useOpenStep();
  return (
    <View>
      {getSteps(session).map((step, stepIndex) => (
        <StepRow
          key={step.order}
          stepIndex={stepIndex}
          currentStepIndex={getPageIndex(snapshot)}
          text={formatStepText(step.text, displayOptions)}
          timer={findTimer(session, stepIndex)}
          onPress={() => openStep(stepIndex)}
        />
      ))}
    </View>
  );
}

export function StepsSheet(): ReactElement {
  const snapshot = useCookSnapshot();
  if (!snapshot) return <Redirect href="/cook" />;
  return (
    <ColorSchemeOverride value="dark">
      <Stack.Screen options={SCREEN_OPTIONS} />
      <StatusBar style="light" />
      <Sheet title="All steps" subtitle={snapshot.context.recipe.title}>
        <StepList snapshot={snapshot} />
      </Sheet>
    </ColorSchemeOverride>
  );
}
