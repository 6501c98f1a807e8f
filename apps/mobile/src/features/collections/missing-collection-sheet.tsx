import type { ReactElement } from 'react';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';

/** Replaces a sheet whose collection is deleted on another device while it is open. */
export function MissingCollectionSheet(): ReactElement {
  return (
    <Sheet title="Collection deleted">
      <Text color="textSecondary">It was just deleted on another phone.</Text>
    </Sheet>
  );
}
