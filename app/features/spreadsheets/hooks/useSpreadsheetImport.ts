import { useState } from 'react';

import { useExclusiveTask } from '@app/hooks/useExclusiveTask';
import { useAppDispatch } from '@app/redux/hooks';
import { useServices } from '@app/services/ServicesContext';
import type { ImportPlan } from '@data/spreadsheets/importPlan';
import { type ColumnMapping, detectMapping } from '@data/spreadsheets/mapping';
import { type Sheet, SpreadsheetError } from '@data/spreadsheets/sheet';

import {
  chooseSpreadsheet,
  importSheet,
  previewImport,
  type SpreadsheetFile,
} from '../thunks';

export interface MappedSheet {
  file: SpreadsheetFile;
  sheet: Sheet;
  mapping: ColumnMapping;
}

type ImportStep =
  | { name: 'file' }
  | { name: 'sheet'; file: SpreadsheetFile }
  | { name: 'mapping'; source: MappedSheet }
  | { name: 'preview'; source: MappedSheet; plan: ImportPlan }
  | { name: 'progress'; fraction: number }
  | { name: 'report'; plan: ImportPlan };

interface SpreadsheetImport {
  step: ImportStep;
  isBusy: boolean;
  /** Why the last action failed. The step is the one that the action started from. */
  errorMessage?: string;
  chooseFile: () => void;
  chooseSheet: (file: SpreadsheetFile, sheet: Sheet) => void;
  changeMapping: (source: MappedSheet) => void;
  showPreview: (source: MappedSheet) => void;
  startImport: (source: MappedSheet) => void;
  showPreviousStep: () => void;
}

const UNEXPECTED_ERROR_MESSAGE =
  'Couldn’t read this file. If it is in the cloud, download it to this phone and try again.';
const TRANSITION_DELAY_MS = 350;

/**
 * Lets the busy state render before synchronous work blocks the thread, and
 * keeps a double tap from reaching the next step's button, which has the same position.
 */
function delayTransition(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, TRANSITION_DELAY_MS));
}

function createMappingStep(file: SpreadsheetFile, sheet: Sheet): ImportStep {
  return {
    name: 'mapping',
    source: { file, sheet, mapping: detectMapping(sheet) },
  };
}

function createFirstStep(file: SpreadsheetFile): ImportStep {
  const [sheet, otherSheet] = file.sheets;
  return sheet && !otherSheet
    ? createMappingStep(file, sheet)
    : { name: 'sheet', file };
}

function getPreviousStep(step: ImportStep): ImportStep {
  if (step.name === 'preview') {
    return { name: 'mapping', source: step.source };
  }
  return step.name === 'mapping' && step.source.file.sheets.length > 1
    ? { name: 'sheet', file: step.source.file }
    : { name: 'file' };
}

export function useSpreadsheetImport(): SpreadsheetImport {
  const dispatch = useAppDispatch();
  const { triggerHaptic } = useServices();
  const { isRunning, runTask } = useExclusiveTask();
  const [step, setStep] = useState<ImportStep>({ name: 'file' });
  const [errorMessage, setErrorMessage] = useState<string>();

  function showError(error: unknown): void {
    setStep(step);
    setErrorMessage(
      error instanceof SpreadsheetError
        ? error.message
        : UNEXPECTED_ERROR_MESSAGE,
    );
    triggerHaptic('warning');
  }

  function runTransition(getNextStep: () => Promise<ImportStep>): void {
    runTask(() => {
      setErrorMessage(undefined);
      return getNextStep().then(setStep, showError);
    });
  }

  function showProgress(fraction: number): void {
    setStep({ name: 'progress', fraction });
  }

  return {
    step,
    isBusy: isRunning,
    errorMessage,
    chooseFile: () =>
      runTransition(async () => {
        const file = await dispatch(chooseSpreadsheet());
        return file ? createFirstStep(file) : step;
      }),
    chooseSheet: (file, sheet) =>
      runTransition(async () => createMappingStep(file, sheet)),
    changeMapping: source => {
      setErrorMessage(undefined);
      setStep({ name: 'mapping', source });
    },
    showPreview: source =>
      runTransition(async () => {
        await delayTransition();
        const plan = dispatch(previewImport(source.sheet, source.mapping));
        return { name: 'preview', source, plan };
      }),
    startImport: ({ sheet, mapping }) =>
      runTransition(async () => {
        showProgress(0);
        await delayTransition();
        const plan = await dispatch(importSheet(sheet, mapping, showProgress));
        triggerHaptic('success');
        return { name: 'report', plan };
      }),
    showPreviousStep: () => runTransition(async () => getPreviousStep(step)),
  };
}
