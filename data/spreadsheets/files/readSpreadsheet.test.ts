import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';

import { LIMITS } from '@data/limits';
import {
  createItemCsv,
  planFileImport,
  readFixture,
} from '@test/fixtures/spreadsheets/helpers';

import { SpreadsheetError } from '../sheet';
import { readSpreadsheet } from './readSpreadsheet';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

function editWorkbook(editSheetXml: (xml: string) => string) {
  const entries = unzipSync(readFixture('cell-types.xlsx'));
  const xml = editSheetXml(strFromU8(entries[SHEET_PATH]));
  return zipSync({ ...entries, [SHEET_PATH]: strToU8(xml) });
}

function appendCell(column: string, rowNumber: number) {
  const row = `<row r="${rowNumber}"><c r="${column}${rowNumber}"><v>1</v></c></row>`;
  return editWorkbook(xml => xml.replace('</sheetData>', `${row}</sheetData>`));
}

function createZip(entryPath: string) {
  return zipSync({ [entryPath]: strToU8('content') });
}

async function readRows(content: string | Uint8Array) {
  const [sheet] = await readSpreadsheet(Buffer.from(content));
  return sheet.rows;
}

test.each([
  'comma.csv',
  'semicolon.csv',
  'utf-16.txt',
  'windows-1252.csv',
  'report.csv',
  'sheets.xlsx',
])('reads the same three items from %s', async fileName => {
  const plan = await planFileImport(readFixture(fileName));

  expect(plan.rejectedRows).toEqual([]);
  expect(
    plan.plannedItems.map(({ item, categoryName }) => [
      item.name,
      categoryName,
      item.totalQty,
      item.replacementValue,
    ]),
  ).toEqual([
    ['Crêpe backdrop', 'Backdrops', 2, 180],
    ['Piñata stand', 'Props', 1, 24.5],
    ['Sage napkin', 'Linens', 1200, 1.75],
  ]);
});

describe('text files', () => {
  test.each([
    ['windows-1252', 'Crème – £5 €'],
    ['windows-1252', 'Café'],
    ['utf-8', 'Café'],
    ['utf-16be', 'Café'],
    ['windows-1251', 'Белая арка и золотой стул на праздник'],
    ['shift_jis', '白いアーチと金色の椅子とテーブルクロス'],
  ])('decodes a short %s file that ends in %s', async (encoding, name) => {
    expect(await readRows(iconv.encode(`Name\n${name}`, encoding))).toEqual([
      ['Name'],
      [name],
    ]);
  });

  test.each(['utf-8', 'windows-1252'])(
    'decodes %s when the first accent comes late',
    async encoding => {
      const rows = await readRows(
        iconv.encode(`${createItemCsv(2000)}\nCafé sign,1`, encoding),
      );

      expect(rows.at(-1)).toEqual(['Café sign', '1']);
    },
  );

  test('keeps a quoted line break in its cell among mixed line endings', async () => {
    expect(
      await readRows('Name,Notes\r\nArch,"Two\r\nhalves"\nSign,\rEasel,Oak'),
    ).toEqual([
      ['Name', 'Notes'],
      ['Arch', 'Two\nhalves'],
      ['Sign', ''],
      ['Easel', 'Oak'],
    ]);
  });

  test('ignores empty rows below the table when it applies the row limit', async () => {
    expect(
      await readRows(`Name,Qty\nArch,2\n${',\n'.repeat(100_000)}`),
    ).toHaveLength(2);
  });

  test('names the row of an unclosed quotation mark', async () => {
    await expect(
      readRows('Name,Qty\nArch,2\n"Sign,1\nEasel,3'),
    ).rejects.toThrow('Row 3 has a stray quotation mark');
  });
});

describe('workbooks', () => {
  test('omits hidden, empty and chart sheets', async () => {
    const sheets = await readSpreadsheet(readFixture('sheets.xlsx'));

    expect(sheets.map(sheet => sheet.name)).toEqual(['Stock', 'Suppliers']);
  });

  test('reads numbers, dates and line breaks as the sheet shows them', async () => {
    const { plannedItems } = await planFileImport(
      readFixture('cell-types.xlsx'),
    );

    expect(plannedItems.map(({ item }) => item)).toMatchObject([
      { name: 'Plinth', replacementValue: 1.125, notes: '2027-05-04' },
      { name: '2027', replacementValue: 0.3, notes: 'Two\nlines' },
    ]);
  });

  test('rejects a formula error, a formula without a result and a date as quantities', async () => {
    const { rejectedRows } = await planFileImport(
      readFixture('cell-types.xlsx'),
    );

    expect(rejectedRows.map(row => row.message)).toEqual([
      'Quantity is “#REF!”. Fix the formula or type its value.',
      'Quantity is “#ERROR!”. Fix the formula or type its value.',
      'Quantity is “2027-01-02”. Enter a whole number.',
    ]);
  });

  test('refuses 20,001 rows without parsing their cells', async () => {
    // Parsing would fail on the shared string that does not exist.
    const rows = '<row><c t="s"><v>999</v></c></row>'.repeat(
      LIMITS.spreadsheetRows + 2,
    );
    const bytes = editWorkbook(
      () => `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
    );

    await expect(readSpreadsheet(bytes)).rejects.toThrow(
      'more than 20,000 rows',
    );
  });

  test('stops inflating an entry that outgrows its declared size', async () => {
    const bytes = Buffer.from(editWorkbook(() => ' '.repeat(1_000_000)));
    const centralHeaderOffset = bytes.lastIndexOf(SHEET_PATH) - 46;
    bytes.writeUInt32LE(100, centralHeaderOffset + 24);

    await expect(readSpreadsheet(bytes)).rejects.toThrow('damaged');
  });
});

describe('refusals', () => {
  test.each([
    ['is empty', () => ' \n,,\n'],
    ['a PDF', () => '%PDF-1.7'],
    ['a picture', () => Buffer.from('89504e470d0a1a0a', 'hex')],
    ['(.xls)', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['Numbers', () => createZip('Index/Document.iwa')],
    ['(.ods)', () => createZip('content.xml')],
    ['Word', () => createZip('word/document.xml')],
    ['a zip archive', () => createZip('backup.json')],
    ['a web page', () => '<html><table></table></html>'],
    ['JSON', () => '[{"name":"Arch"}]'],
    ['not a spreadsheet', () => Buffer.from('1f8b080000000000000301', 'hex')],
    ['damaged', () => readFixture('sheets.xlsx').subarray(0, 3000)],
    ['larger than 10 MB', () => new Uint8Array(LIMITS.spreadsheetBytes + 1)],
    [
      'more than 10 MB of data',
      () => editWorkbook(xml => xml + ' '.repeat(LIMITS.spreadsheetBytes)),
    ],
    ['more than 20,000 rows', () => createItemCsv(LIMITS.spreadsheetRows + 1)],
    ['more than 20,000 rows', () => appendCell('A', 1_000_000)],
    ['more than 500 columns', () => `Name${',x'.repeat(500)}`],
    ['more than 500 columns', () => appendCell('XFD', 9)],
    ['too many rows and columns', () => appendCell('RZ', 30_000)],
    ['a header and no rows', () => 'Name,Quantity\n'],
    ['No column is marked as the item name', () => 'Arch,2\nSign,1'],
  ])('says "%s" (case %#)', async (cause, createContent) => {
    await expect(planFileImport(createContent())).rejects.toThrow(cause);
  });

  test.each(['report.csv', 'utf-16.txt', 'sheets.xlsx'])(
    'gives a plan or a named error when bytes of %s are corrupted',
    async fileName => {
      const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 6 });
      await fc.assert(
        fc.asyncProperty(edits, async byteEdits => {
          const bytes = readFixture(fileName);
          byteEdits.forEach(([offset, byte]) =>
            bytes.writeUInt8(byte, offset % bytes.length),
          );
          return planFileImport(bytes).then(
            plan => plan.plannedItems.every(({ item }) => item.totalQty >= 1),
            error => error instanceof SpreadsheetError,
          );
        }),
        { seed: 20270110, numRuns: 100 },
      );
    },
  );
});
