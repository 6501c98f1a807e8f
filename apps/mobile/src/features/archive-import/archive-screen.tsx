import { ARCHIVE_ENDPOINTS } from '@weeknight/core/archives/archive-endpoints.ts';
import type { ReactElement } from 'react';
import { useStoredState } from '../../hooks/use-stored-state.ts';
import { useServices } from '../../services/services-provider.tsx';
import { ChooseFileScreen } from './choose-file-screen.tsx';
import { ArchiveProgressScreen } from './archive-progress-screen.tsx';
import { ARCHIVE_IMPORT_KEY, createStoredImport, isRunning } from './stored-import.ts';
import { SummaryScreen } from './summary-screen.tsx';

/** Shows the stored import. `useArchiveImportRunner` advances it. */
export function ArchiveScreen(): ReactElement {
  const { client, generateId } = useServices();
  const [storedImport, updateImport] = useStoredState(ARCHIVE_IMPORT_KEY, null);
  const clearImport = (): void => updateImport(() => null);

  function cancelUpload(id: string): void {
    clearImport();
    // If the request fails, the server deletes the unfinished upload later.
    client.api.requestJson(ARCHIVE_ENDPOINTS.cancelUpload, { params: { id } }).catch(() => {});
  }

  if (storedImport?.status === 'done')
    return <SummaryScreen items={storedImport.items} onClose={clearImport} />;
  if (storedImport && isRunning(storedImport))
    return (
      <ArchiveProgressScreen
        storedImport={storedImport}
        onCancel={() => cancelUpload(storedImport.id)}
      />
    );
  return (
    <ChooseFileScreen
      failedImport={storedImport}
      onChoose={(file) => updateImport(() => createStoredImport(generateId(), file))}
      onClose={clearImport}
    />
  );
}
