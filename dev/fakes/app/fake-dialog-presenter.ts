import type { Dialog, DialogPresenter } from '@weeknight/mobile/services/dialog-presenter.ts';
import { createStore } from 'zustand/vanilla';

interface OpenDialog {
  title: string;
  message?: string;
  buttons: { label: string; isDestructive?: boolean; press: () => void }[];
}

/** Holds the open dialog until the preview or a test presses one of its buttons. */
export class FakeDialogPresenter implements DialogPresenter {
  readonly store = createStore<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

  showDialog<Value>({
    title,
    message,
    actions,
    cancelLabel,
  }: Dialog<Value>): Promise<Value | null> {
    return new Promise((resolve) => {
      const buttons = [...actions, { label: cancelLabel, value: null }].map(
        ({ value, ...button }) => ({
          ...button,
          press: () => {
            this.store.setState({ dialog: null });
            resolve(value);
          },
        }),
      );
      this.store.setState({ dialog: { title, message, buttons } });
    });
  }

  getDialog(): OpenDialog | null {
    return this.store.getState().dialog;
  }

  pressButton(label: string): void {
    const button = this.getDialog()?.buttons.find((candidate) => candidate.label === label);
    if (!button) throw new Error(`No open dialog has a button with the label "${label}".`);
    button.press();
  }
}
