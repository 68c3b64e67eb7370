import { createRoot } from 'react-dom/client';

import type { AlertOptions, DialogService } from '@app/services/types';

import { type AlertButton, AlertDialog } from '../components/AlertDialog';

const CONFIRM_VALUE = 'confirm';

/** Resolves to the `value` of the pressed button, or to `''` after Escape. */
function showDialog(
  { title, message }: AlertOptions,
  buttons: AlertButton[],
): Promise<string> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  return new Promise(resolve => {
    root.render(
      <AlertDialog
        title={title}
        message={message}
        buttons={buttons}
        onClose={value => {
          root.unmount();
          container.remove();
          resolve(value);
        }}
      />,
    );
  });
}

export const dialogs: DialogService = {
  async showAlert(options) {
    await showDialog(options, [
      { label: 'OK', value: CONFIRM_VALUE, variant: 'primary' },
    ]);
  },
  async requestConfirmation(options) {
    const value = await showDialog(options, [
      { label: options.cancelLabel ?? 'Cancel', value: '', variant: 'cancel' },
      {
        label: options.confirmLabel,
        value: CONFIRM_VALUE,
        variant: options.isDestructive ? 'destructive' : 'primary',
      },
    ]);
    return value === CONFIRM_VALUE;
  },
};
