import { useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useAppSelector } from '@app/redux/hooks';
import { selectHasWriteFailed } from '@app/redux/storageSlice';
import { useServices } from '@app/services/ServicesContext';
import type { ConfirmationOptions } from '@app/services/types';

const DISCARD_CONFIRMATION: ConfirmationOptions = {
  title: 'Discard changes?',
  message: 'What you entered here will be lost.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

// After a failed write the change is in the store, so leaving does not discard it.
const UNSAVED_CONFIRMATION: ConfirmationOptions = {
  title: 'Leave before saving?',
  message:
    'Your latest changes aren’t stored on this phone yet. They will be lost unless Save or Retry succeeds.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before Cancel, the back button or a swipe removes a dirty screen.
 * Returns a function that disables the confirmation for the next removal.
 */
export function useDiscardConfirmation(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const isRemovalAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const confirmation = hasWriteFailed
      ? UNSAVED_CONFIRMATION
      : DISCARD_CONFIRMATION;
    if (
      isRemovalAllowedRef.current ||
      (await dialogs.requestConfirmation(confirmation))
    ) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isRemovalAllowedRef.current = true;
  };
}
