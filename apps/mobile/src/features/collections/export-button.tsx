import { RECIPE_EXPORT_PATH } from '@weeknight/core/archives/archive-endpoints.ts';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { useToday } from '../../hooks/use-today.ts';
import { useServices } from '../../services/services-provider.tsx';
import { Button } from '../../ui/button.tsx';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';

/** Shares the household's recipes as a file. It needs no paid access. */
export function ExportButton(): ReactElement {
  const { client, fileSharer } = useServices();
  const today = useToday();
  const showToast = useShowToast();

  const recipeExport = useAsyncAction(async () => {
    try {
      // The server writes the file, so it must have the queued edits first.
      await client.synchronize();
      const request = client.api.buildDownloadRequest(RECIPE_EXPORT_PATH);
      await fileSharer.shareZipDownload(`weeknight-recipes-${today}.zip`, request);
    } catch {
      showToast({ message: 'Couldn’t export your recipes. Check your connection and try again.' });
    }
  });

  return (
    <Button
      label="Export"
      aria-label="Export recipes"
      icon={Share}
      variant="secondary"
      size="small"
      isLoading={recipeExport.isPending}
      onPress={recipeExport.run}
    />
  );
}
