import type { ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';

/** Replaces an open sheet whose entry was deleted on another device. */
export function RemovedEntrySheet(): ReactElement {
  return (
    <Sheet
      title="No longer planned"
      footer={<Button label="Back to the plan" onPress={navigateBack} />}
    >
      <Text color="textSecondary">This dinner was removed or replaced in the meantime.</Text>
    </Sheet>
  );
}
