import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NameSheet } from '../../components/name-sheet.tsx';
import { MissingCollectionSheet } from './missing-collection-sheet.tsx';
import { useCollectionEditor } from './use-collection-editor.ts';
import { useCollection } from './use-collections.ts';

export function RenameCollectionSheet(): ReactElement {
  const { collectionId } = useLocalSearchParams<{ collectionId: string }>();
  const collection = useCollection(collectionId);
  const { renameCollection } = useCollectionEditor();
  if (!collection) return <MissingCollectionSheet />;

  return (
    <NameSheet
      title="Rename collection"
      initialName={collection.name}
      submitLabel="Save"
      onSubmit={(name, closeSheet) => {
        renameCollection(collection, name);
        closeSheet();
      }}
    />
  );
}
