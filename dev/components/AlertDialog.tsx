import './AlertDialog.css';

import { type ReactNode, useId } from 'react';

import type { AlertOptions } from '@app/services/types';

export interface AlertButton {
  label: string;
  value: string;
  variant: 'cancel' | 'primary' | 'destructive';
}

interface AlertDialogProps extends AlertOptions {
  buttons: AlertButton[];
  onClose: (value: string) => void;
}

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
  // Otherwise the first button takes the focus and shows a focus ring.
  dialog?.focus();
}

export function AlertDialog({
  title,
  message,
  buttons,
  onClose,
}: AlertDialogProps): ReactNode {
  const titleId = useId();
  const messageId = useId();

  return (
    <dialog
      ref={openDialog}
      className="alert-dialog"
      role="alertdialog"
      tabIndex={-1}
      aria-labelledby={titleId}
      aria-describedby={message ? messageId : undefined}
      onClose={event => onClose(event.currentTarget.returnValue)}
    >
      <h2 id={titleId}>{title}</h2>
      {message && <p id={messageId}>{message}</p>}
      <form method="dialog">
        {buttons.map(({ label, value, variant }) => (
          <button key={label} className={variant} value={value}>
            {label}
          </button>
        ))}
      </form>
    </dialog>
  );
}
