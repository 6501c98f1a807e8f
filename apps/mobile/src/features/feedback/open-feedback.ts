import { router } from 'expo-router';

export function openFeedback(recipeId: string): void {
  router.push({ pathname: '/feedback', params: { recipeId } });
}
