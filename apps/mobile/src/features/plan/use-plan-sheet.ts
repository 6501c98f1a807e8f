import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { useState } from 'react';
import { navigateBack } from '../../ui/navigate-back.ts';
import { useEntryParam } from './use-entry-param.ts';
import { usePlan, type Plan } from './use-plan.ts';

interface SheetContent {
  plan: Plan;
  /** The group of the route's `planEntryId` parameter. */
  group: PlanGroup | null;
}

interface PlanSheet extends SheetContent {
  /** Closes the sheet and calls `applyAction`. Later calls, such as a second tap, do nothing. */
  submitSheet: (applyAction: () => void) => void;
}

/** Returns the live plan, and after a submission the one before it, so a closing sheet keeps its content. */
export function usePlanSheet(): PlanSheet {
  const content = { plan: usePlan(), group: useEntryParam() };
  const [submittedContent, setSubmittedContent] = useState<SheetContent | null>(null);

  function submitSheet(applyAction: () => void): void {
    if (submittedContent) return;
    setSubmittedContent(content);
    navigateBack();
    applyAction();
  }

  return { ...(submittedContent ?? content), submitSheet };
}
