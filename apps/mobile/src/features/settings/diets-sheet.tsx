import type { ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { RestrictionPickers } from '../preferences/restriction-pickers.tsx';

export function DietsSheet(): ReactElement {
  return (
    <Sheet
      title="How do you eat?"
      subtitle="Browse and your weekly plans follow this."
      footer={<Button label="Done" onPress={navigateBack} />}
    >
      <RestrictionPickers />
    </Sheet>
  );
}
