import { getSteps } from '@weeknight/core/cooking/cook-session.ts';
import type { ReactElement } from 'react';
import { FinishView } from './finish-view.tsx';
import { PreparationView } from './preparation-view.tsx';
import type { CookSnapshot } from '@weeknight/core/cooking/cook-machine.ts';
import { StepView } from './steps/step-view.tsx';

export function CookPage({
  snapshot: { value: phase, context: session },
}: {
  snapshot: CookSnapshot;
}): ReactElement {
  const step = getSteps(session)[session.stepIndex];
  if (phase === 'preparing') return <PreparationView session={session} />;
  return phase === 'cooking' && step ? (
    <StepView session={session} step={step} />
  ) : (
    <FinishView session={session} />
  );
}
