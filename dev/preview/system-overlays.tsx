import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Fakes } from '../fakes/app/fakes.ts';
import { SystemDialog } from './system-dialog.tsx';

/** Shows what the fakes were asked to present: a dialog, the share sheet or another app. */
export function SystemOverlays({ fakes }: { fakes: Fakes }): ReactElement {
  const { dialogPresenter, textSharer, linkOpener } = fakes;
  const { dialog } = useStore(dialogPresenter.store);
  const { sharedText } = useStore(textSharer.store);
  const { openedUrl } = useStore(linkOpener.store);
  return (
    <>
      {dialog && <SystemDialog {...dialog} />}
      {sharedText !== null && (
        <SystemDialog
          title="Share sheet"
          message={sharedText}
          buttons={[
            { label: 'Done', press: () => textSharer.store.setState({ sharedText: null }) },
          ]}
        />
      )}
      {openedUrl !== null && (
        <SystemDialog
          title="A phone would open"
          message={openedUrl}
          buttons={[{ label: 'Done', press: () => linkOpener.store.setState({ openedUrl: null }) }]}
        />
      )}
    </>
  );
}
