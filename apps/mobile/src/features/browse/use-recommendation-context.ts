import type { RecommendationContext } from '@weeknight/core/search/themed-rows.ts';
import { useMemo } from 'react';
import { useClientState } from '../../hooks/use-client.ts';
import { useEaters } from '../../hooks/use-eaters.ts';
import { useToday } from '../../hooks/use-today.ts';
import { useServices } from '../../services/services-provider.tsx';

export function useRecommendationContext(): RecommendationContext {
  const { timeZone } = useServices().deviceLocale;
  const eaters = useEaters();
  const feedback = useClientState((state) => state.sharedRows.recipeFeedback);
  const today = useToday();
  return useMemo(
    () => ({ eaters, feedback, today, timeZone }),
    [eaters, feedback, today, timeZone],
  );
}
