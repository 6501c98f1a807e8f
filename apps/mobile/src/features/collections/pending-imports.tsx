import { findLinks, getSiteName } from '@weeknight/core/import/text/find-links.ts';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Link from 'lucide-react-native/icons/link';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStoredState } from '../../hooks/use-stored-state.ts';
import { useServices } from '../../services/services-provider.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';
import { ARCHIVE_IMPORT_KEY, describeProgress } from '../archive-import/stored-import.ts';
import { useOpenImport } from '../browse/use-open-import.ts';
import {
  IMPORT_PROGRESS_KEY,
  type ImportProgress,
  NO_PROGRESS,
} from '../import/import-progress.ts';
import { PENDING_SHARE_KEY } from '../import/pending-share.ts';
import { useRejectedRecipes } from '../import/use-rejected-recipes.ts';

const NO_SHARE = { text: '', hasOpenedImport: true };

interface RowContent {
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

function getRowContent({ draft, text, url }: Partial<ImportProgress>): RowContent | null {
  if (draft)
    return {
      icon: PencilLine,
      title: draft.title || 'New recipe',
      subtitle: 'Draft, not saved yet',
    };
  if (text?.trim()) return { icon: PencilLine, title: 'Recipe text', subtitle: 'Not imported yet' };
  return url ? { icon: Link, title: getSiteName(url), subtitle: 'Link, not imported yet' } : null;
}

/** Lists the drafts, links and files whose import the user has not finished. */
export function PendingImports(): ReactElement | null {
  const { storage } = useServices();
  const [progress, updateProgress] = useStoredState(IMPORT_PROGRESS_KEY, NO_PROGRESS);
  const [share, updateShare] = useStoredState(PENDING_SHARE_KEY, NO_SHARE);
  const [archiveImport] = useStoredState(ARCHIVE_IMPORT_KEY, null);
  const rejectedRecipes = useRejectedRecipes();
  const [sharedUrl] = findLinks(share.text);
  const progressRow = getRowContent(progress);
  const shareRow = getRowContent(sharedUrl ? { url: sharedUrl } : { text: share.text });
  if (!progressRow && !shareRow && !archiveImport && rejectedRecipes.length === 0) return null;

  return (
    <View style={styles.group}>
      <ListGroup title="Waiting for you">
        {progressRow && (
          <PendingRow
            content={progressRow}
            onRemove={() => storage.remove(IMPORT_PROGRESS_KEY)}
            onRestore={() => updateProgress(() => progress)}
          />
        )}
        {shareRow && (
          <PendingRow
            content={shareRow}
            onRemove={() => storage.remove(PENDING_SHARE_KEY)}
            onRestore={() => updateShare(() => share)}
          />
        )}
        {archiveImport && (
          <ListRow
            icon={FolderInput}
            title={archiveImport.file.fileName}
            subtitle={describeProgress(archiveImport)}
            onPress={() => router.push('/import-archive')}
          />
        )}
        {rejectedRecipes.map(({ groupId, content }) => (
          <ListRow
            key={groupId}
            icon={PencilLine}
            title={content.title}
            subtitle="Couldn’t be saved, so kept as a draft"
            onPress={() => router.push(`/import?rejectedGroupId=${groupId}`)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

interface PendingRowProps {
  content: RowContent;
  onRemove: () => void;
  onRestore: () => void;
}

function PendingRow({ content, onRemove, onRestore }: PendingRowProps): ReactElement {
  const openImport = useOpenImport();
  const showToast = useShowToast();

  function removeRow(): void {
    onRemove();
    showToast({
      message: `Removed “${content.title}”`,
      action: { label: 'Undo', onPress: onRestore },
    });
  }

  return (
    <View style={styles.row}>
      <View style={styles.target}>
        <ListRow {...content} trailing={null} onPress={openImport} />
      </View>
      <IconButton icon={X} tone="plain" label={`Remove ${content.title}`} onPress={removeRow} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  target: { flex: 1 },
});
