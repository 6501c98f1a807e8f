import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { RecipeImage } from '../../ui/recipes/recipe-image.tsx';
import { RADII, TONES } from '../../ui/theme/tokens.ts';
import { useTheme } from '../../ui/theme/use-theme.ts';
import type { EntryAppearance } from './entry-appearance.ts';

interface EntryImageProps {
  appearance: EntryAppearance;
  iconSize: number;
  resolution?: 'small' | 'large';
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
}

/** The recipe's image, or the bundled image or icon of an entry without a recipe. */
export function EntryImage({
  appearance: { recipe, bundledImage, icon, tone },
  iconSize,
  resolution,
  style,
}: EntryImageProps): ReactElement {
  const { colors } = useTheme();
  if (recipe) return <RecipeImage image={recipe.image} resolution={resolution} style={style} />;
  if (bundledImage !== undefined) {
    return (
      <View style={[style, styles.clip]}>
        <Image
          source={bundledImage}
          alt=""
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }
  const { foreground, background } = TONES[tone];
  return (
    <View style={[style, styles.center, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={iconSize} color={tone === 'neutral' ? 'textSecondary' : foreground} />
    </View>
  );
}

interface EntryThumbnailProps {
  appearance: EntryAppearance;
  size: number;
  isRound?: boolean;
}

export function EntryThumbnail({
  appearance,
  size,
  isRound = false,
}: EntryThumbnailProps): ReactElement {
  const frame = { width: size, height: size, borderRadius: isRound ? RADII.pill : RADII.control };
  return <EntryImage appearance={appearance} iconSize={size * 0.42} style={frame} />;
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  center: { alignItems: 'center', justifyContent: 'center' },
});
