import {
  countRemainingEquipment,
  type ScaledStrategy,
} from '@weeknight/core/recipes/scale-strategy.ts';
import { formatCount, formatList } from '@weeknight/core/text/format-text.ts';
import Droplets from 'lucide-react-native/icons/droplets';
import type { ReactElement } from 'react';
import { Banner } from '../../../ui/banner.tsx';

/** What is washed during the waits of the timeline, and how much is left at the end. */
export function CleanupSummary({ strategy }: { strategy: ScaledStrategy }): ReactElement {
  const washedNames = strategy.cleanups.flatMap(({ equipment }) => equipment);
  const remainingCount = countRemainingEquipment(strategy);
  const washingText =
    washedNames.length > 0 ? `Wash the ${formatList(washedNames)} while you wait.\n` : '';
  const remainingText = remainingCount > 0 ? formatCount(remainingCount, 'item') : 'Nothing';
  return (
    <Banner
      tone="success"
      icon={Droplets}
      message={`${washingText}${remainingText} left to wash at the end.`}
    />
  );
}
