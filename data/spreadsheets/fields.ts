/** The item fields that a column can hold, in export order. */
export const FIELDS = [
  'name',
  'categoryName',
  'totalQty',
  'replacementValue',
  'tags',
  'storageLocation',
  'notes',
  'id',
] as const;

export type Field = (typeof FIELDS)[number];

/** Shown in the app, and written as the header of an export. */
export const FIELD_LABELS: Record<Field, string> = {
  name: 'Name',
  categoryName: 'Category',
  totalQty: 'Quantity',
  replacementValue: 'Replacement value',
  tags: 'Tags',
  storageLocation: 'Location',
  notes: 'Notes',
  id: 'Bunting ID',
};
