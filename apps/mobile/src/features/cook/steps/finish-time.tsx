import type { CookSession } from '@weeknight/core/cooking/cook-session.ts';
import { estimateFinishTime } from '@weeknight/core/cooking/estimate-finish-time.ts';
import { MINUTE_MS } from '@weeknight/core/time/durations.ts';
import { formatClockTime } from '@weeknight/core/time/format-date.ts';
import type { ReactElement } from 'react';
import { useClockValue } from '../../../hooks/use-clock-value.ts';
import { Text } from '../../../ui/text.tsx';
import { MAX_CONTROL_FONT_SCALE } from '../../../ui/theme/typography.ts';

export function FinishTime({ session }: { session: CookSession }): ReactElement {
  const finishMinute = useClockValue((currentTime) =>
    Math.floor(estimateFinishTime(session, currentTime) / MINUTE_MS),
  );
  return (
    <Text
      variant="smallStrong"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
    >
      Ready at {formatClockTime(finishMinute * MINUTE_MS)}
    </Text>
  );
}
