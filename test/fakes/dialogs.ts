import type { AlertOptions, DialogService } from '@app/services/types';

interface OpenDialog extends AlertOptions {
  buttonLabels: string[];
}

/** A dialog stays open, and its promise pending, until `pressButton`. */
export function createFakeDialogs() {
  const queue: { dialog: OpenDialog; close: (label: string) => void }[] = [];

  const openDialog = (dialog: OpenDialog) =>
    new Promise<string>(close => queue.push({ dialog, close }));

  const service: DialogService = {
    async showAlert({ title, message }) {
      await openDialog({ title, message, buttonLabels: ['OK'] });
    },
    async requestConfirmation(options) {
      const { title, message, confirmLabel, cancelLabel = 'Cancel' } = options;
      const buttonLabels = [cancelLabel, confirmLabel];
      const pressedLabel = await openDialog({ title, message, buttonLabels });
      return pressedLabel === confirmLabel;
    },
  };

  return {
    ...service,
    getOpenDialog: (): OpenDialog | undefined => queue[0]?.dialog,
    pressButton(label: string) {
      const dialog = queue[0]?.dialog;
      if (!dialog?.buttonLabels.includes(label)) {
        throw new Error(
          `No button has label=${label} (dialog=${JSON.stringify(dialog)})`,
        );
      }
      queue.shift()?.close(label);
    },
  };
}
