import type { ReactElement } from 'react';
import { Button } from './button.tsx';
import { navigateBack } from './navigate-back.ts';
import { Sheet } from './sheet.tsx';
import { Text } from './text.tsx';

/** Replaces a sheet whose subject no longer exists, as after a deletion on another device. */
export function NoticeSheet({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Sheet title={title} footer={<Button label="OK" onPress={navigateBack} />}>
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
