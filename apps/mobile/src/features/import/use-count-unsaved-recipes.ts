import { listRejectedRecipes } from '@weeknight/client/recipes/list-rejected-recipes.ts';
import { readRejectedGroups } from '@weeknight/client/sync/group-queue.ts';
import { useServices } from '../../services/services-provider.tsx';
import { getUnsavedEditKey } from './draft/use-unsaved-edit.ts';
import { IMPORT_PROGRESS_KEY } from './import-progress.ts';

/** Returns a function that counts the drafts, edits and rejected recipes that only this device has. */
export function useCountUnsavedRecipes(): () => number {
  const { storage } = useServices();
  return () => {
    const rejectedCount = listRejectedRecipes(readRejectedGroups(storage)).length;
    const draftCount = storage.read(IMPORT_PROGRESS_KEY)?.draft ? 1 : 0;
    return draftCount + storage.listKeys(getUnsavedEditKey('')).length + rejectedCount;
  };
}
