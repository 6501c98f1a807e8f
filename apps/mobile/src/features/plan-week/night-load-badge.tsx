import type { NightLoad } from '@weeknight/core/plan/night-load.ts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/badge.tsx';

const BADGES = {
  busy: { label: 'Busy', tone: 'accent' },
  light: { label: 'Light', tone: 'success' },
} as const;

export function NightLoadBadge({ nightLoad }: { nightLoad: NightLoad }): ReactElement {
  return <Badge {...BADGES[nightLoad]} style={styles.badge} />;
}

const styles = StyleSheet.create({ badge: { paddingVertical: 1 } });
