import { useServices } from '../services/services-provider.tsx';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Returns a function that shows a native dialog and resolves with whether the user confirmed. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { dialogPresenter } = useServices();
  return async ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) => {
    const actions = [{ label: confirmLabel, value: true, isDestructive }];
    return (await dialogPresenter.showDialog({ title, message, actions, cancelLabel })) ?? false;
  };
}
