import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { selectHasWriteFailed } from '@app/redux/storageSlice';
import { applyRule } from '@app/redux/thunks';
import { useServices } from '@app/services/ServicesContext';
import type { Rule, ValidationIssue } from '@data/rule';
import type { Photo } from '@data/schema';

import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useExclusiveTask } from './useExclusiveTask';

export interface Editor<Values> {
  values: Values;
  isDirty: boolean;
  isSaving: boolean;
  /** Issues of the last save whose fields have not been edited since. */
  issues: ValidationIssue[];
  setValues: (changedValues: Partial<Values>) => void;
  /** Keeps its identity between renders, for the rows of a list. It clears no issue. */
  updateValues: (update: (values: Values) => Values) => void;
  getError: (field: keyof Values & string) => string | undefined;
  /**
   * Applies `rule` and, once the write is confirmed, calls `onSaved`, which
   * defaults to closing the screen. An issue without a field opens a dialog.
   */
  submitRule: <Input>(
    rule: Rule<Input>,
    input: Input,
    onSaved?: () => void,
  ) => Promise<void>;
}

/** The part of a photo draft that the unsaved-changes guard reads. */
interface EditorPhotos {
  photos: Photo[];
  isDirty: boolean;
  isBusy: boolean;
}

/** Holds a form's draft, its errors and its unsaved-changes guard. */
export function useEditor<Values extends object>(
  createInitialValues: () => Values,
  photoDraft?: EditorPhotos,
): Editor<Values> {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { dialogs, triggerHaptic } = useServices();
  const [initialValues] = useState(createInitialValues);
  const [values, updateValues] = useState(initialValues);
  const [issues, setIssues] = useState<ValidationIssue[]>([]);
  const { isRunning, runTask } = useExclusiveTask();
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const [failedDraftJson, setFailedDraftJson] = useState<string>();

  const draftJson = JSON.stringify([values, photoDraft?.photos]);
  // Retry can store a draft after its Save has failed.
  const isStored = draftJson === failedDraftJson && !hasWriteFailed;
  const hasChanges =
    photoDraft?.isDirty === true ||
    JSON.stringify(values) !== JSON.stringify(initialValues);
  const isDirty = photoDraft?.isBusy === true || (hasChanges && !isStored);
  const allowRemoval = useDiscardConfirmation(isDirty);

  async function showIssues(newIssues: ValidationIssue[]): Promise<void> {
    setIssues(newIssues);
    triggerHaptic('warning');
    Keyboard.dismiss();
    const generalIssue = newIssues.find(
      ({ field }) => field === undefined || !(field in values),
    );
    if (generalIssue) {
      await dialogs.showAlert({
        title: 'Not saved',
        message: generalIssue.message,
      });
    }
  }

  return {
    values,
    isDirty,
    isSaving: isRunning,
    issues,
    updateValues,
    setValues: changedValues => {
      updateValues(current => ({ ...current, ...changedValues }));
      setIssues(current =>
        current.filter(({ field }) => field && !(field in changedValues)),
      );
    },
    getError: field => issues.find(issue => issue.field === field)?.message,
    submitRule: (rule, input, onSaved) =>
      runTask(async () => {
        // A saved editor still receives taps during its closing animation.
        if (!navigation.isFocused()) {
          return;
        }
        const result = await dispatch(applyRule(rule, input));
        if (result.status === 'rejected') {
          await showIssues(result.issues);
        } else if (result.status === 'writeFailed') {
          setFailedDraftJson(draftJson);
          Keyboard.dismiss();
        } else if (navigation.isFocused()) {
          allowRemoval();
          (onSaved ?? navigation.goBack)();
        }
      }),
  };
}
