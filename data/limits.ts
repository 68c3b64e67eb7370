/** Product limits. `docs/rules.md` lists them for users. */
export const LIMITS = {
  itemCount: 20_000,
  eventCount: 10_000,
  photoCount: 60_000,
  linesPerEvent: 300,
  /** Android cannot read a database row larger than about 2 MB. */
  recordBytes: 1_500_000,
  quantity: 99_999,
  amount: 9_999_999.99,
  nameLength: 80,
  noteLength: 2_000,
  tagsPerItem: 30,
  photosPerOwner: 10,
  rangeDays: 366,
  turnaroundDays: 30,
  spreadsheetBytes: 10_000_000,
  spreadsheetRows: 20_000,
  backupJsonBytes: 250_000_000,
} as const;
