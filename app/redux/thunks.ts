import type { ProgressListener, Services } from '@app/services/types';
import {
  comparePhotoFileNames,
  getPhotoFileChanges,
  listPhotoFileNames,
  type PhotoFileChanges,
} from '@data/photoReferences';
import { getChangeLimitError, getRecordsLimitError } from '@data/recordLimits';
import type { BusinessRecords, RecordChanges } from '@data/records';
import {
  rejectInput,
  type Rule,
  type RuleContext,
  type RuleRejection,
  type ValidationIssue,
} from '@data/rule';

import type { AppThunk, RootState, ThunkExtra } from './createAppStore';
import { recordsChanged, recordsReplaced } from './recordsSlice';
import { selectFormatter, selectRecords, selectToday } from './selectors';
import { NewerFormatError } from './storage/manifest';
import {
  clearTemporaryDirectory,
  copyDraftPhotos,
  removePhotoFiles,
} from './storage/photoFiles';
import { loadFailed, selectLoadStatus } from './storageSlice';

export type SaveResult =
  | { status: 'saved' }
  /** Nothing has changed. */
  | { status: 'rejected'; issues: ValidationIssue[] }
  /** The state holds the change, and the next write includes it. */
  | { status: 'writeFailed' };

type Evaluation =
  | ({ isAccepted: true; changes: RecordChanges } & PhotoFileChanges)
  | RuleRejection;

function rejectSave(message: string): SaveResult {
  return { status: 'rejected', issues: [{ message }] };
}

/** Reads the stored records. After a failure it can be dispatched again. */
export function loadRecords(): AppThunk<Promise<void>> {
  return (dispatch, getState, { services, persistence }) =>
    persistence.enqueue(async () => {
      const loadStatus = selectLoadStatus(getState());
      if (loadStatus === 'ready') {
        return;
      }
      const cleanup =
        loadStatus === 'loading' && clearTemporaryDirectory(services);
      const [readResult] = await Promise.allSettled([
        persistence.recordStorage.read(),
        cleanup,
      ]);
      if (readResult.status === 'fulfilled') {
        await persistence.start(readResult.value);
      } else {
        const isNewer = readResult.reason instanceof NewerFormatError;
        dispatch(loadFailed(isNewer ? 'newerVersion' : 'failed'));
      }
    });
}

/** Writes every change that is not stored yet. */
export function retryWrite(): AppThunk<Promise<SaveResult>> {
  return async (_dispatch, _getState, { persistence }) => ({
    status: (await persistence.commit()) ? 'saved' : 'writeFailed',
  });
}

export function createRuleContext(
  state: RootState,
  services: Services,
): RuleContext {
  return {
    records: selectRecords(state),
    today: selectToday(state),
    now: services.getCurrentTime().toISOString(),
    createId: services.createId,
    formatter: selectFormatter(state),
  };
}

function evaluateRule<Input>(
  rule: Rule<Input>,
  input: Input,
  state: RootState,
  services: Services,
): Evaluation {
  if (selectLoadStatus(state) !== 'ready') {
    return rejectInput('Your data hasn’t loaded yet.');
  }
  const records = selectRecords(state);
  const result = rule(input, createRuleContext(state, services));
  if (!result.isAccepted) {
    return result;
  }
  const fileChanges = getPhotoFileChanges(records, result.changes);
  const limitError = getChangeLimitError(records, result.changes, fileChanges);
  return limitError ? rejectInput(limitError) : { ...result, ...fileChanges };
}

function stageEvaluation(
  evaluation: Evaluation,
  { persistence }: ThunkExtra,
): Evaluation {
  if (evaluation.isAccepted) {
    persistence.stage(recordsChanged(evaluation.changes), evaluation);
  }
  return evaluation;
}

/** Evaluates again after the copy, because the records can change during it. */
async function copyPhotosAndStage(
  evaluate: () => Evaluation,
  extra: ThunkExtra,
): Promise<Evaluation> {
  const { files } = extra.services;
  const firstEvaluation = evaluate();
  if (!firstEvaluation.isAccepted) {
    return firstEvaluation;
  }
  const copy = await copyDraftPhotos(files, firstEvaluation.addedFileNames);
  if (!copy.isCopied) {
    return rejectInput(copy.message);
  }
  const evaluation = stageEvaluation(evaluate(), extra);
  const usedFileNames = evaluation.isAccepted ? evaluation.addedFileNames : [];
  await removePhotoFiles(
    files,
    copy.copiedFileNames.filter(name => !usedFileNames.includes(name)),
  );
  return evaluation;
}

/**
 * Applies a user action and resolves once its write has settled. The state
 * changes synchronously unless the action adds a photo or has to wait for
 * `replaceRecords`.
 */
export function applyRule<Input>(
  rule: Rule<Input>,
  input: Input,
): AppThunk<Promise<SaveResult>> {
  return async (dispatch, getState, extra) => {
    const { services, persistence } = extra;
    const evaluate = (): Evaluation =>
      evaluateRule(rule, input, getState(), services);

    const preview = evaluate();
    const isDeferred =
      persistence.replacementCount > 0 ||
      (preview.isAccepted && preview.addedFileNames.length > 0);
    const evaluation = isDeferred
      ? await persistence.enqueue(() => copyPhotosAndStage(evaluate, extra))
      : stageEvaluation(preview, extra);

    return evaluation.isAccepted
      ? dispatch(retryWrite())
      : { status: 'rejected', issues: evaluation.issues };
  };
}

interface ReplacementOptions {
  onProgress?: ProgressListener;
}

/** Resolves to `false` when the write fails, which leaves the state unchanged. */
async function writeReplacement(
  records: BusinessRecords,
  state: RootState,
  { persistence }: ThunkExtra,
  { onProgress }: ReplacementOptions,
): Promise<boolean> {
  try {
    if (selectLoadStatus(state) !== 'ready') {
      await persistence.recordStorage.recover(records, onProgress);
      await persistence.start(records);
      return true;
    }
    await persistence.recordStorage.write(records, onProgress);
  } catch {
    return false;
  }
  persistence.stage(
    recordsReplaced(records),
    comparePhotoFileNames(
      listPhotoFileNames(selectRecords(state)),
      listPhotoFileNames(records),
    ),
  );
  return true;
}

/**
 * Replaces all records or none; the state changes after the write is confirmed.
 * A failed write is therefore `rejected`, never `writeFailed`. `createRecords`
 * runs after every queued save. The photo files of its result must already be
 * in the photo directory.
 */
export function rebuildRecords(
  createRecords: (context: RuleContext) => BusinessRecords,
  options: ReplacementOptions = {},
): AppThunk<Promise<SaveResult>> {
  return async (dispatch, getState, extra) => {
    const { persistence, services } = extra;

    async function createAndWrite(): Promise<SaveResult> {
      const records = createRecords(createRuleContext(getState(), services));
      const limitError = getRecordsLimitError(records);
      if (limitError) {
        return rejectSave(limitError);
      }
      return (await writeReplacement(records, getState(), extra, options))
        ? { status: 'saved' }
        : rejectSave(
            'Couldn’t save, so nothing was changed. Free up space on this phone and try again.',
          );
    }

    persistence.replacementCount += 1;
    const result = await persistence.enqueue(createAndWrite).finally(() => {
      persistence.replacementCount -= 1;
    });
    if (result.status === 'saved') {
      // Deletes the dropped files. Only a later change can still be unwritten.
      await dispatch(retryWrite());
    }
    return result;
  };
}

/** `rebuildRecords` for records that do not depend on the current ones. */
export function replaceRecords(
  records: BusinessRecords,
  options?: ReplacementOptions,
): AppThunk<Promise<SaveResult>> {
  return rebuildRecords(() => records, options);
}
