import type { RecipeImage as RecipeImagePaths } from '@weeknight/core/recipes/recipe.ts';
import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../services/services-provider.tsx';
import { createThemedStyles } from '../theme/create-themed-styles.ts';
import { RecipePlaceholder } from './recipe-placeholder.tsx';

interface RecipeImageProps {
  image: RecipeImagePaths | null;
  /** `large` for an image wider than half of the screen. */
  resolution?: 'small' | 'large';
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
  /** Drawn over the image. */
  children?: ReactNode;
}

/** A dish's image, cached on disk. The placeholder replaces one that is missing or unreachable. */
export function RecipeImage({
  image,
  resolution = 'small',
  style,
  children,
}: RecipeImageProps): ReactElement {
  const styles = useStyles();
  const { apiUrl } = useServices();
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const path = resolution === 'large' ? image?.largePath : image?.smallPath;

  return (
    <View style={[styles.frame, style]}>
      {(path === undefined || path === failedPath) && (
        <RecipePlaceholder seed={image?.placeholderSeed ?? image?.largePath ?? ''} />
      )}
      {image?.smallPath !== undefined && path !== undefined && (
        <Image
          source={apiUrl + path}
          placeholder={resolution === 'large' ? apiUrl + image.smallPath : null}
          placeholderContentFit="cover"
          recyclingKey={path}
          cachePolicy="memory-disk"
          transition={120}
          alt=""
          accessibilityIgnoresInvertColors
          onError={() => setFailedPath(path)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.fill },
}));
