import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/use-account.ts';
import { useConfirm } from '../../hooks/use-confirm.ts';
import { Button } from '../../ui/button.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';
import { useCollectionEditor } from './use-collection-editor.ts';
import type { ResolvedCollection } from './use-collections.ts';

export function CollectionActions({
  collection,
}: {
  collection: ResolvedCollection;
}): ReactElement {
  const { household } = useAccount();
  const editor = useCollectionEditor();
  const confirm = useConfirm();
  const showToast = useShowToast();

  async function shareCollection(householdName: string): Promise<void> {
    const isConfirmed = await confirm({
      title: `Share with ${householdName}?`,
      message:
        'Everyone can see and edit this collection. It stays with the household if you leave.',
      confirmLabel: 'Share',
    });
    if (!isConfirmed) return;
    editor.shareCollection(collection);
    showToast({ message: `Shared with ${householdName}` });
  }

  function deleteCollection(): void {
    navigateBack();
    editor.setCollectionDeleted(collection, true);
    showToast({
      message: `Deleted “${collection.name}”`,
      action: { label: 'Undo', onPress: () => editor.setCollectionDeleted(collection, false) },
    });
  }

  return (
    <>
      {household && collection.scopeName === 'personal' && (
        <Button
          label="Share"
          aria-label="Share with household"
          variant="subtle"
          size="small"
          icon={Users}
          style={styles.shareButton}
          onPress={() => shareCollection(household.name)}
        />
      )}
      <IconButton
        icon={Pencil}
        label="Rename collection"
        onPress={() =>
          router.push({ pathname: '/rename-collection', params: { collectionId: collection.id } })
        }
      />
      <IconButton icon={Trash} label="Delete collection" onPress={deleteCollection} />
    </>
  );
}

const styles = StyleSheet.create({
  shareButton: { flexShrink: 1 },
});
