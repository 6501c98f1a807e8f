import { findTimer, getSteps } from '@weeknight/core/cooking/cook-session.ts';
import { formatStepPreview } from '@weeknight/core/recipes/format-step.ts';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../hooks/use-account.ts';
import { CookSheet } from './cook-sheet.tsx';
import { getPageIndex } from './session/get-page-index.ts';
import { useCookSnapshot, useCookStore } from './session/use-cook-session.ts';
import { StepRow } from './steps/step-row.tsx';

export function StepsSheet(): ReactElement {
  const store = useCookStore();
  const snapshot = useCookSnapshot();
  const { units } = useAccount().user;
  if (!snapshot) return <Redirect href="/cook" />;
  const session = snapshot.context;

  function openStep(stepIndex: number): void {
    store.sendEvent({ type: 'openStep', stepIndex });
    router.dismissTo('/cook');
  }

  return (
    <CookSheet title="All steps" subtitle={session.recipe.title}>
      <View>
        {getSteps(session).map((step, stepIndex) => (
          <StepRow
            key={step.order}
            stepIndex={stepIndex}
            currentStepIndex={getPageIndex(snapshot)}
            text={formatStepPreview(session.recipe, step, units)}
            timer={findTimer(session, stepIndex)}
            onPress={() => openStep(stepIndex)}
          />
        ))}
      </View>
    </CookSheet>
  );
}
