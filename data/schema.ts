import { z } from 'zod';

import { LIMITS } from './limits';

// Messages in this file are shown to users beside the invalid field.

const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
const timestampSchema = z.iso.datetime();

/** A calendar date as `YYYY-MM-DD`, without a time zone. */
const dateSchema = z.iso.date('Choose a date.');

/** A file name in the photo directory. Excludes separators and dot segments. */
const fileNameSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9._-]{0,99}$/);

const shortTextSchema = z
  .string()
  .trim()
  .max(LIMITS.nameLength, 'Use 80 characters or fewer.');

export const nameSchema = shortTextSchema.min(1, 'Enter a name.');

const noteSchema = z
  .string()
  .trim()
  .max(LIMITS.noteLength, 'Use 2,000 characters or fewer.');

export const boundedIntegerSchema = z
  .int('Enter a whole number.')
  .max(LIMITS.quantity, 'The highest quantity is 99,999.');

export const quantitySchema = boundedIntegerSchema.min(0, 'Enter 0 or more.');

const amountSchema = z
  .number('Enter an amount, such as 45 or 12.50.')
  .min(0, 'Enter an amount of 0 or more.')
  .max(LIMITS.amount, 'The highest amount is 9,999,999.99.');

export const photoSchema = z.object({
  id: idSchema,
  /** Relative name: the iOS container path changes between app updates. */
  fileUri: fileNameSchema,
  width: z.int().positive(),
  height: z.int().positive(),
  takenAt: timestampSchema,
  caption: shortTextSchema.optional(),
});

const photoListSchema = z
  .array(photoSchema)
  .max(LIMITS.photosPerOwner, 'The limit is 10 photos.');

export const itemSchema = z.object({
  id: idSchema,
  name: nameSchema,
  categoryId: idSchema,
  /** 0 only after a write-off. */
  totalQty: quantitySchema,
  tags: z
    .array(nameSchema)
    .max(LIMITS.tagsPerItem, 'An item can have up to 30 tags.'),
  notes: noteSchema,
  replacementValue: amountSchema.optional(),
  storageLocation: shortTextSchema.optional(),
  /** The first photo is the cover. */
  photos: photoListSchema,
  archived: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const categorySchema = z.object({
  id: idSchema,
  name: nameSchema,
  sort: z.int(),
});

export const eventLineSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  /** Snapshot of the item's name, refreshed on close. */
  itemName: nameSchema,
  /** Snapshot of the item's replacement value, refreshed on close. */
  replacementValue: amountSchema.optional(),
  /** 0 only on a line that was not sent. */
  qty: quantitySchema,
  /** The `qty` before a delivery with unloaded units. */
  plannedQty: quantitySchema.optional(),
  loadedQty: quantitySchema,
  goodQty: quantitySchema,
  dirtyQty: quantitySchema,
  damagedQty: quantitySchema,
  missingQty: quantitySchema,
  returnNote: noteSchema.optional(),
  photos: photoListSchema,
  updatedAt: timestampSchema,
});

export const eventSchema = z.object({
  id: idSchema,
  name: nameSchema,
  customerName: shortTextSchema.optional(),
  customerContact: shortTextSchema.optional(),
  venue: shortTextSchema.optional(),
  startDate: dateSchema,
  endDate: dateSchema,
  status: z.enum(['draft', 'loading', 'out', 'returning', 'closed']),
  notes: noteSchema.optional(),
  lines: z
    .array(eventLineSchema)
    .max(LIMITS.linesPerEvent, 'An event can have up to 300 items.'),
  createdAt: timestampSchema,
  closedAt: timestampSchema.optional(),
});

export const conditionRecordSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  condition: z.enum(['dirty', 'damaged', 'missing']),
  qty: quantitySchema,
  /** Units cleaned, repaired, found or written off. */
  resolvedQty: quantitySchema,
  writtenOffQty: quantitySchema,
  eventId: idSchema.optional(),
  lineId: idSchema.optional(),
  eventName: nameSchema.optional(),
  createdAt: timestampSchema,
});

export const kitSchema = z.object({
  id: idSchema,
  name: nameSchema,
  entries: z
    .array(z.object({ itemId: idSchema, qty: quantitySchema.min(1) }))
    .max(LIMITS.linesPerEvent, 'A kit can have up to 300 items.'),
});

export const settingsSchema = z.object({
  businessName: shortTextSchema,
  logoUri: fileNameSchema.optional(),
  photoQuality: z.enum(['standard', 'high']),
  turnaroundDays: z
    .int()
    .min(0)
    .max(LIMITS.turnaroundDays, 'The longest turnaround is 30 days.'),
  /** ISO 4217 code. When absent, the phone's currency applies. */
  currencyCode: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .optional(),
  inventoryLayout: z.enum(['grid', 'list']),
  lastBackupAt: timestampSchema.optional(),
  backupReminderDismissedAt: timestampSchema.optional(),
});

export type Photo = z.infer<typeof photoSchema>;
export type Item = z.infer<typeof itemSchema>;
export type Category = z.infer<typeof categorySchema>;
export type EventLine = z.infer<typeof eventLineSchema>;
export type RentalEvent = z.infer<typeof eventSchema>;
export type EventStatus = RentalEvent['status'];
export type ConditionRecord = z.infer<typeof conditionRecordSchema>;
export type Condition = ConditionRecord['condition'];
export type ReturnCondition = 'good' | Condition;
export type Kit = z.infer<typeof kitSchema>;
export type KitEntry = Kit['entries'][number];
export type Settings = z.infer<typeof settingsSchema>;
