import { Buffer } from 'buffer';

import type { AppThunk } from '@app/redux/createAppStore';
import { selectRecords, selectToday } from '@app/redux/selectors';
import { createRuleContext, rebuildRecords } from '@app/redux/thunks';
import { getTemporaryDirectory } from '@app/services/paths';
import type { ProgressListener, SharedFile } from '@app/services/types';
import { applyChanges, type BusinessRecords } from '@data/records';
import type { RuleContext } from '@data/rule';
import { createInventoryCsv } from '@data/spreadsheets/exportCsv';
import {
  getPlanChanges,
  type ImportPlan,
  planImport,
} from '@data/spreadsheets/importPlan';
import type { ColumnMapping } from '@data/spreadsheets/mapping';
import {
  assertFileSize,
  type Sheet,
  SpreadsheetError,
} from '@data/spreadsheets/sheet';

import { loadFileReader } from './loadFileReader';

export interface SpreadsheetFile {
  name: string;
  sheets: Sheet[];
}

/** Opens the document picker. Resolves to `undefined` when the user cancels. */
export function chooseSpreadsheet(): AppThunk<
  Promise<SpreadsheetFile | undefined>
> {
  return async (_dispatch, _getState, { services: { documents, files } }) => {
    const selection = await documents.selectDocument('spreadsheet');
    if (!selection) {
      return undefined;
    }
    try {
      assertFileSize(await files.getSize(selection.path));
      const bytes = Buffer.from(
        await files.read(selection.path, 'base64'),
        'base64',
      );
      const { readSpreadsheet } = loadFileReader();
      return {
        name: selection.name ?? 'Spreadsheet',
        sheets: await readSpreadsheet(bytes),
      };
    } finally {
      // A leftover copy is in the cache directory and must not fail the import.
      await Promise.allSettled([files.remove(selection.directory)]);
    }
  };
}

export function previewImport(
  sheet: Sheet,
  mapping: ColumnMapping,
): AppThunk<ImportPlan> {
  return (_dispatch, getState, { services }) =>
    planImport(sheet, mapping, createRuleContext(getState(), services));
}

/**
 * Imports every accepted row or none, and resolves to the plan that it applied.
 * It plans again, because the guards depend on the current date and records.
 */
export function importSheet(
  sheet: Sheet,
  mapping: ColumnMapping,
  onProgress: ProgressListener,
): AppThunk<Promise<ImportPlan>> {
  return async dispatch => {
    let plan: ImportPlan = {
      plannedItems: [],
      rejectedRows: [],
      newCategories: [],
    };
    function createRecords(context: RuleContext): BusinessRecords {
      plan = planImport(sheet, mapping, context);
      return applyChanges(context.records, getPlanChanges(plan));
    }

    const result = await dispatch(
      rebuildRecords(createRecords, { onProgress }),
    );
    if (result.status === 'rejected') {
      throw new SpreadsheetError(
        result.issues.map(issue => issue.message).join(' '),
      );
    }
    return plan;
  };
}

/** Writes the inventory to a temporary file, which the next launch deletes. */
export function writeInventoryCsv(): AppThunk<Promise<SharedFile>> {
  return async (_dispatch, getState, { services: { files, createId } }) => {
    const state = getState();
    const path = `${getTemporaryDirectory(files)}/${createId()}/Bunting-inventory-${selectToday(state)}.csv`;
    await files.write(path, createInventoryCsv(selectRecords(state)), 'utf8');
    return { path, mimeType: 'text/csv' };
  };
}
