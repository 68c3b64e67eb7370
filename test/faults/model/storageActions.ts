import { exportBackup } from '@app/features/backup/exportBackup';
import { inspectBackup } from '@app/features/backup/inspectBackup';
import { restoreBackup } from '@app/features/backup/restoreBackup';
import { importSheet } from '@app/features/spreadsheets/thunks';
import { MAX_KEYS_PER_CALL } from '@app/redux/storage/recordStorage';
import { BackupError } from '@data/backup/backupError';
import { detectMapping } from '@data/spreadsheets/mapping';
import { SpreadsheetError } from '@data/spreadsheets/sheet';

import type { Action, ActionContext } from './actionContext';
import { NAMES } from './inventoryActions';

const ignoreProgress = () => {};

/** Rethrows any error that an injected fault does not explain. */
async function getStatus(operation: Promise<unknown>) {
  try {
    await operation;
    return 'saved';
  } catch (error) {
    const isInjected =
      error.message.startsWith('Injected fault') ||
      (error instanceof BackupError && error.code === 'writeFailed') ||
      (error instanceof SpreadsheetError &&
        error.message.startsWith('Couldn’t save'));
    if (!isInjected) {
      throw error;
    }
    return 'rejected';
  }
}

async function exportArchive({
  simulation: { store, services },
  backupArchives,
}: ActionContext) {
  const { file } = await store.dispatch(exportBackup(ignoreProgress));
  backupArchives.push(services.files.getBytes(file.path));
}

async function restoreArchive(
  { simulation }: ActionContext,
  archive: Uint8Array,
) {
  const { documents } = simulation.services;
  documents.queueDocument('backup.zip', archive);
  const selection = await documents.selectDocument('backup');
  const backup = await simulation.store.dispatch(
    inspectBackup(selection, ignoreProgress),
  );
  await simulation.applyReplacement(restoreBackup(backup, ignoreProgress));
}

function importRows({ random, simulation, countState }: ActionContext) {
  const rows = Array.from({ length: 3 }, () => [
    random.pickValue(NAMES),
    random.pickValue(NAMES),
    random.getInteger(0, 9),
  ]);
  if (random.isChosen(3)) {
    countState('importPastOneTransaction');
    rows.push(
      ...Array.from({ length: MAX_KEYS_PER_CALL }, (_, index) => [
        `Item ${index}`,
        'Props',
        random.getInteger(1, 9),
      ]),
    );
  }
  const sheet = {
    name: 'Stock',
    rows: [['Name', 'Category', 'Quantity'], ...rows],
  };
  return simulation.applyReplacement(
    importSheet(sheet, detectMapping(sheet), ignoreProgress),
  );
}

export const STORAGE_ACTIONS: Record<string, Action> = {
  retryWrite: { weight: 2, run: ({ simulation }) => simulation.retryWrite() },
  repeatSave: {
    weight: 4,
    run: ({ screenState }) => screenState.repeatSave?.(),
  },
  passDays: {
    weight: 1,
    async run({ simulation, random }) {
      simulation.advanceDays(random.getInteger(-1, 5));
      return 'saved';
    },
  },
  importSheet: {
    weight: 1,
    run: context => getStatus(importRows(context)),
  },
  exportBackup: {
    weight: 1,
    isModal: true,
    run: context => getStatus(exportArchive(context)),
  },
  restoreBackup: {
    weight: 1,
    isModal: true,
    run(context) {
      const archive = context.random.pickValue(context.backupArchives);
      return archive && getStatus(restoreArchive(context, archive));
    },
  },
};
