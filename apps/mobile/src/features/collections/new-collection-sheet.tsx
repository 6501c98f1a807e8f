import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { ListGroup } from '../../ui/list-group.tsx';
import { NameSheet } from '../../components/name-sheet.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';
import { useCollectionEditor } from './use-collection-editor.ts';

/** With `recipeId`, the collection starts with that recipe. Without, the new collection opens. */
export function NewCollectionSheet({ recipeId }: { recipeId?: string }): ReactElement {
  const { household } = useAccount();
  const editor = useCollectionEditor();
  const showToast = useShowToast();
  const [isShared, setIsShared] = useState(false);

  function createCollection(name: string, closeSheet: () => void): void {
    const collectionId = editor.createCollection(
      name,
      isShared ? 'shared' : 'personal',
      recipeId ? [recipeId] : [],
    );
    closeSheet();
    if (recipeId) showToast({ message: `Saved to “${name}”` });
    else router.push(`/collection/${collectionId}`);
  }

  return (
    <NameSheet
      title="New collection"
      placeholder="Taco night"
      submitLabel="Create collection"
      onSubmit={createCollection}
    >
      {household && (
        <ListGroup>
          <SwitchRow
            icon={Users}
            title="Share with household"
            subtitle={household.name}
            value={isShared}
            onChange={setIsShared}
          />
        </ListGroup>
      )}
    </NameSheet>
  );
}
