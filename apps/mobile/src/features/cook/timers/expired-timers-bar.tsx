import { listExpiredTimers } from '@weeknight/core/cooking/cook-session.ts';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import type { ScreenAccessoryProps } from '../../../ui/screen-accessory.tsx';
import { ColorSchemeOverride } from '../../../ui/theme/use-theme.ts';
import { useCookValue } from '../session/use-cook-session.ts';
import { TimerChips } from './timer-chips.tsx';

/** Shows each expired timer, until it is dismissed, on a route that has no timers of its own. */
export function ExpiredTimersBar({ style }: ScreenAccessoryProps): ReactElement | null {
  const timers = useCookValue(({ context }) => listExpiredTimers(context));
  const isFocused = useIsFocused();
  if (!timers || !isFocused) return null;
  return (
    <ColorSchemeOverride value="dark">
      <TimerChips timers={timers} style={style} />
    </ColorSchemeOverride>
  );
}
