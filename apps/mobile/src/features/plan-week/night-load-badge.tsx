import type { NightLoad } from '@weeknight/core/plan/night-load.ts';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/badge.tsx';

export const NIGHT_LOAD_BADGES = {
  busy: { label: 'Busy evening', icon: CalendarClock, tone: 'accent' },
  light: { label: 'Light evening', icon: CalendarCheck, tone: 'success' },
} as const;

export function NightLoadBadge({ nightLoad }: { nightLoad: NightLoad }): ReactElement {
  return <Badge {...NIGHT_LOAD_BADGES[nightLoad]} style={styles.badge} />;
}

const styles = StyleSheet.create({ badge: { paddingVertical: 1 } });
