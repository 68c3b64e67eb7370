import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';

import { createFormatter } from '@data/formatter';
import { INITIAL_RECORDS } from '@data/initialRecords';
import type { RuleContext } from '@data/rule';
import { readSpreadsheet } from '@data/spreadsheets/files/readSpreadsheet';
import { findHeaderRowIndex } from '@data/spreadsheets/headers';
import { planImport } from '@data/spreadsheets/importPlan';
import { detectMapping } from '@data/spreadsheets/mapping';
import {
  assertFileSize,
  MAX_HEADER_ROW_COUNT,
  type Sheet,
} from '@data/spreadsheets/sheet';

function createFreshInstallContext(): RuleContext {
  const now = new Date().toISOString();
  const today = now.slice(0, 10);
  return {
    records: INITIAL_RECORDS,
    today,
    now,
    createId: randomUUID,
    formatter: createFormatter({
      languageTag: 'en-US',
      currencyCode: 'USD',
      today,
    }),
  };
}

function hasHeader({ rows }: Sheet): boolean {
  return findHeaderRowIndex(rows.slice(0, MAX_HEADER_ROW_COUNT)) !== undefined;
}

/** Without `sheetName`, returns the only sheet, or the only one with a header. */
function selectSheet(sheets: Sheet[], sheetName?: string): Sheet {
  const [sheet, otherSheet] = sheets.filter(candidate =>
    sheetName === undefined
      ? sheets.length === 1 || hasHeader(candidate)
      : candidate.name === sheetName,
  );
  if (!sheet || otherSheet) {
    const sheetNames = sheets.map(({ name }) => JSON.stringify(name));
    throw new Error(
      `Pass SHEET after FILE. The sheets are ${sheetNames.join(', ')}.`,
    );
  }
  return sheet;
}

/** Returns, as JSON, what importing the file into a fresh install creates. */
async function inspectSpreadsheet([
  file,
  sheetName,
]: string[]): Promise<string> {
  if (!file) {
    throw new Error('Usage: npm run spreadsheet:inspect -- FILE [SHEET]');
  }
  // npm runs scripts in the project root and keeps the caller's directory in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  assertFileSize((await stat(path)).size);
  const sheet = selectSheet(
    await readSpreadsheet(await readFile(path)),
    sheetName,
  );
  const plan = planImport(
    sheet,
    detectMapping(sheet),
    createFreshInstallContext(),
  );

  const items = plan.plannedItems.map(({ item, categoryName }) => ({
    name: item.name,
    categoryName,
    totalQty: item.totalQty,
    replacementValue: item.replacementValue ?? null,
    tags: item.tags,
    storageLocation: item.storageLocation ?? null,
    notes: item.notes,
  }));
  const rejectedRows = plan.rejectedRows.map(({ rowNumber, message }) => ({
    rowNumber,
    message,
  }));
  return JSON.stringify({ items, rejectedRows }, null, 2);
}

inspectSpreadsheet(process.argv.slice(2)).then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
