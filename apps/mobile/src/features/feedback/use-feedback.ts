import { RATINGS, type Rating } from '@weeknight/core/feedback/recipe-feedback.ts';
import { useClientState } from '../../hooks/use-client.ts';

/** Returns the household's feedback. A rating that only a newer server knows is null. */
export function useFeedback(recipeId: string): { rating: Rating | null; note: string } {
  const row = useClientState((state) => state.sharedRows.recipeFeedback.get(recipeId));
  return {
    rating: RATINGS.find((rating) => rating === row?.rating) ?? null,
    note: row?.note ?? '',
  };
}
