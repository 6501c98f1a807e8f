import type { RecipeDraft } from '@weeknight/core/import/recipe-draft.ts';
import { buildRecipeImage } from '@weeknight/core/import/recipe-image.ts';
import { getSiteName } from '@weeknight/core/import/text/find-links.ts';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Link from 'lucide-react-native/icons/link';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useImageUpload } from '../../../hooks/use-image-upload.ts';
import { Badge } from '../../../ui/badge.tsx';
import { Button } from '../../../ui/button.tsx';
import { FieldError } from '../../../ui/field-error.tsx';
import { PinnedContent } from '../../../ui/font-scale.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { RecipeImage } from '../../../ui/recipes/recipe-image.tsx';
import { RADII, SPACING } from '../../../ui/theme/tokens.ts';
import { useShowToast } from '../../../ui/toast/toast-provider.tsx';

interface DraftImageProps {
  draft: RecipeDraft;
  onChange: (imagePath: string | null) => void;
}

export function DraftImage({ draft, onChange }: DraftImageProps): ReactElement {
  const { imagePath, sourceUrl } = draft;
  const upload = useImageUpload(onChange);
  const showToast = useShowToast();

  function removeImage(): void {
    onChange(null);
    showToast({
      message: 'Photo removed',
      action: { label: 'Undo', onPress: () => onChange(imagePath) },
    });
  }

  const sourceBadge = sourceUrl !== null && (
    <Badge
      icon={Link}
      tone={imagePath ? 'surface' : 'neutral'}
      label={getSiteName(sourceUrl)}
      style={styles.badge}
    />
  );
  const uploadButton = (
    <Button
      label={imagePath ? 'Change photo' : 'Add a photo'}
      icon={ImagePlus}
      variant="secondary"
      size="small"
      isLoading={upload.isPending}
      onPress={upload.run}
    />
  );
  return (
    <View style={styles.field}>
      {imagePath ? (
        <RecipeImage image={buildRecipeImage(draft)} resolution="large" style={styles.image}>
          <PinnedContent>
            <View style={styles.row}>{sourceBadge}</View>
            <View style={styles.actions}>
              {uploadButton}
              <IconButton icon={X} label="Remove photo" onPress={removeImage} />
            </View>
          </PinnedContent>
        </RecipeImage>
      ) : (
        <View style={styles.row}>
          {uploadButton}
          {sourceBadge}
        </View>
      )}
      {upload.errorMessage && <FieldError message={upload.errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  image: {
    justifyContent: 'space-between',
    aspectRatio: 1.8,
    padding: SPACING.md,
    borderRadius: RADII.card,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm },
  badge: { maxWidth: '100%' },
});
