import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { RecipeImage } from '../../ui/recipes/recipe-image.tsx';
import { RADII, TONES } from '../../ui/theme/tokens.ts';
import { useTheme } from '../../ui/theme/use-theme.ts';
import { getNightAppearance, type PlannedNight } from './planned-night.ts';

interface NightThumbnailProps {
  night: PlannedNight;
  size: number;
  isRound?: boolean;
  /** When false, an empty night is an outline instead of a plus. */
  canAdd?: boolean;
}

export function NightThumbnail({
  night,
  size,
  isRound = false,
  canAdd = true,
}: NightThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const frame = { width: size, height: size, borderRadius: isRound ? RADII.pill : RADII.control };
  if (night.recipe) return <RecipeImage image={night.recipe.image} style={frame} />;
  if (!night.entry && !canAdd)
    return <View style={[frame, styles.outline, { borderColor: colors.borderStrong }]} />;

  const { icon, tone } = getNightAppearance(night);
  const { foreground, background } = TONES[tone];
  return (
    <View style={[frame, styles.center, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={size * 0.42} color={night.entry ? foreground : 'textSecondary'} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: 1, borderStyle: 'dashed', opacity: 0.5 },
  center: { alignItems: 'center', justifyContent: 'center' },
});
