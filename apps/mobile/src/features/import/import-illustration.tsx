import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { Icon } from '../../ui/icon.tsx';
import { DishTile } from '../../ui/recipes/dish-tile.tsx';
import { Text } from '../../ui/text.tsx';
import { createThemedStyles } from '../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../ui/theme/tokens.ts';

const SAMPLE_STEPS = [
  { text: 'Boil pasta', hasTimer: true },
  { text: 'Sear shrimp', hasTimer: true },
  { text: 'Toss, serve', hasTimer: false },
];

/** A decorative video of a dish that turns into a recipe card. */
export function ImportIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.panel}>
      <View style={styles.video}>
        <DishTile name="linguine" style={styles.dish} />
        <View style={styles.playIcon}>
          <IconCircle icon={Play} tone="surface" size={40} isFilled />
        </View>
      </View>
      <View style={styles.arrow}>
        <IconCircle icon={ArrowRight} tone="primary" size={34} />
      </View>
      <View style={styles.card}>
        <Text variant="subheading" allowFontScaling={false}>
          Shrimp Linguine
        </Text>
        {SAMPLE_STEPS.map(({ text, hasTimer }, index) => (
          <View key={text} style={styles.step}>
            <Text variant="captionStrong" color="accent" hasTabularDigits allowFontScaling={false}>
              {index + 1}
            </Text>
            <Text variant="caption" allowFontScaling={false} style={styles.stepText}>
              {text}
            </Text>
            {hasTimer && <Icon icon={Timer} size={13} color="highlight" />}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.xs,
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.accentSubtle,
  },
  video: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    width: 128,
    transform: [{ rotate: '-6deg' }],
  },
  dish: { width: '100%', boxShadow: shadows.floating },
  playIcon: { position: 'absolute' },
  arrow: { zIndex: 1, marginHorizontal: -SPACING.sm },
  card: {
    gap: SPACING.xs,
    width: 132,
    paddingVertical: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    transform: [{ rotate: '4deg' }],
  },
  step: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  stepText: { flex: 1 },
}));
