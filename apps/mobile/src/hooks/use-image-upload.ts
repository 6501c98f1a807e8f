import { LARGE_TRANSFER_TIMEOUT_MS } from '@weeknight/client/api/api-client.ts';
import { IMPORT_ENDPOINTS } from '@weeknight/core/import/import-endpoints.ts';
import { useServices } from '../services/services-provider.tsx';
import { useAsyncAction } from './use-async-action.ts';

/** Returns the action that lets the user choose a photo, uploads it and reports its path. */
export function useImageUpload(
  onUpload: (imagePath: string) => void,
): ReturnType<typeof useAsyncAction<[]>> {
  const { client, filePicker } = useServices();
  return useAsyncAction(async () => {
    const content = await filePicker.pickImage();
    if (!content) return;
    const { imagePath } = await client.api.requestJson(IMPORT_ENDPOINTS.uploadImage, {
      body: { content },
      timeoutMs: LARGE_TRANSFER_TIMEOUT_MS,
    });
    onUpload(imagePath);
  });
}
