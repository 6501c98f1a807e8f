import { describeConflictsBriefly } from '@weeknight/core/eaters/describe-conflicts.ts';
import type { EaterConflict } from '@weeknight/core/eaters/find-eater-conflicts.ts';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { getConflictTone } from './conflict-banner.tsx';

/** A short warning for a row, with each eater and ingredient of `conflicts`. */
export function ConflictLine({ conflicts }: { conflicts: EaterConflict[] }): ReactElement | null {
  const iconSize = useHasLargeText() ? 24 : 14;
  if (conflicts.length === 0) return null;
  const color = getConflictTone(conflicts);
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon icon={ShieldAlert} size={iconSize} color={color} />
      </View>
      <Text variant="captionStrong" color={color} style={styles.text}>
        {describeConflictsBriefly(conflicts)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.xs },
  icon: { paddingTop: 1 },
  text: { flexShrink: 1 },
});
