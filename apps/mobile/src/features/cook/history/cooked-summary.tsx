import ChefHat from 'lucide-react-native/icons/chef-hat';
import type { ReactElement } from 'react';
import { useToday } from '../../../hooks/use-today.ts';
import { Badge } from '../../../ui/badge.tsx';
import { formatCookedDate } from './format-cooked-date.ts';
import { useRecipeCookingHistory } from './use-cooking-history.ts';

export function CookedSummary({ recipeId }: { recipeId: string }): ReactElement | null {
  const records = useRecipeCookingHistory(recipeId);
  const today = useToday();
  const [latestRecord] = records;
  if (!latestRecord) return null;
  const date = formatCookedDate(latestRecord.cookedDate, today);
  const label =
    records.length === 1 ? `Cooked on ${date}` : `Cooked ${records.length} times, last on ${date}`;
  return <Badge label={label} tone="success" icon={ChefHat} />;
}
