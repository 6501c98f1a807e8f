export interface Dialog<Value> {
  title: string;
  message?: string;
  /** At most two, since an Android dialog has three buttons and one cancels. */
  actions: { label: string; value: Value; isDestructive?: boolean }[];
  cancelLabel: string;
}

export interface DialogPresenter {
  /** Resolves with the chosen action's value, or with null when the user cancels. */
  showDialog<Value>(dialog: Dialog<Value>): Promise<Value | null>;
}
