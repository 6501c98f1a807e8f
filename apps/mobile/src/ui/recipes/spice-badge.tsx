import { SPICE_LABELS, type SpiceLevel } from '@weeknight/core/spice/spice-level.ts';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../icon.tsx';
import { Text } from '../text.tsx';
import { createThemedStyles } from '../theme/create-themed-styles.ts';
import { RADII, SPACING } from '../theme/tokens.ts';

interface SpiceBadgeProps {
  spiceLevel: SpiceLevel;
  hasLabel?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One flame per level. A mild recipe has no badge. */
export function SpiceBadge({
  spiceLevel,
  hasLabel = false,
  style,
}: SpiceBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (!spiceLevel) return null;
  return (
    <View accessible role="img" aria-label={SPICE_LABELS[spiceLevel]} style={[styles.badge, style]}>
      {Array.from({ length: spiceLevel }, (_, index) => (
        <Icon key={index} icon={Flame} size={12} color="accent" isFilled />
      ))}
      {hasLabel && (
        <Text variant="captionStrong" color="accent" style={styles.label}>
          {SPICE_LABELS[spiceLevel]}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 22,
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSubtle,
  },
  label: { paddingLeft: SPACING.xs, paddingRight: 2, paddingVertical: 3 },
}));
