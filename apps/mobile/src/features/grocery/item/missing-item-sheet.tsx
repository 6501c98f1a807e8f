import type { ReactElement } from 'react';
import { Button } from '../../../ui/button.tsx';
import { navigateBack } from '../../../ui/navigate-back.ts';
import { Sheet } from '../../../ui/sheet.tsx';
import { Text } from '../../../ui/text.tsx';

export function MissingItemSheet(): ReactElement {
  return (
    <Sheet title="No longer on the list" footer={<Button label="Done" onPress={navigateBack} />}>
      <Text color="textSecondary">This item was bought or deleted, or the plan changed.</Text>
    </Sheet>
  );
}
