import {
  describeRiceAlternatives,
  type RiceRequest,
} from '@weeknight/core/recipes/rice-alternatives.ts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccount } from '../hooks/use-account.ts';
import { Text } from '../ui/text.tsx';
import { createThemedStyles } from '../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../ui/theme/tokens.ts';

/** The note below an ingredient list that has rice pouches. */
export function RiceAlternatives({ request }: { request: RiceRequest }): ReactElement | null {
  const styles = useStyles();
  const text = describeRiceAlternatives(request, useAccount().user.units);
  if (text === null) return null;
  return (
    <View accessible style={styles.card}>
      <Text variant="smallStrong">No rice pouches?</Text>
      <Text variant="small">{text}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.xs,
    padding: 14,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
}));
