import { Alert } from 'react-native';

import type { DialogService } from '../types';

// On Android, the back button or a tap outside calls `onDismiss` and no `onPress`.
export const dialogs: DialogService = {
  showAlert: ({ title, message }) =>
    new Promise(resolve => {
      const close = (): void => resolve();
      Alert.alert(title, message, [{ text: 'OK', onPress: close }], {
        cancelable: true,
        onDismiss: close,
      });
    }),

  requestConfirmation: ({
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
  }) =>
    new Promise(resolve => {
      const cancel = (): void => resolve(false);
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: cancel },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: cancel },
      );
    }),
};
