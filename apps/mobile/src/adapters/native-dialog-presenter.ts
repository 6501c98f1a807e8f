import { Alert, type AlertButton } from 'react-native';
import type { DialogPresenter } from '../services/dialog-presenter.ts';

export const nativeDialogPresenter: DialogPresenter = {
  showDialog: ({ title, message, actions, cancelLabel }) =>
    new Promise((resolve) => {
      const cancel = (): void => resolve(null);
      const actionButtons = actions.map(({ label, value, isDestructive }): AlertButton => ({
        text: label,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(value),
      }));
      const cancelButton: AlertButton = { text: cancelLabel, style: 'cancel', onPress: cancel };
      Alert.alert(title, message, [cancelButton, ...actionButtons], {
        cancelable: true,
        onDismiss: cancel,
      });
    }),
};
