import type { ReactElement } from 'react';
import { LargeTitle } from '../../../ui/large-title.tsx';
import { TabScreen } from '../../../ui/tab-screen.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';

export default function Route(): ReactElement {
  return (
    <TabScreen>
      <LargeTitle title="Collections" style={{ paddingHorizontal: SPACING.screen }} />
    </TabScreen>
  );
}
