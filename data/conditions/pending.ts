import type { Condition, ConditionRecord } from '../schema';

export const CONDITIONS = [
  'dirty',
  'damaged',
  'missing',
] as const satisfies Condition[];

/** Units of one item that are not yet cleaned, repaired, found or written off. */
export type PendingQuantities = Record<Condition, number>;

export const NO_PENDING_QUANTITIES: Readonly<PendingQuantities> = {
  dirty: 0,
  damaged: 0,
  missing: 0,
};

export function getPendingQty(record: ConditionRecord): number {
  return Math.max(0, record.qty - record.resolvedQty);
}

/** Items without pending units have no entry. */
export function sumPendingByItemId(
  records: readonly ConditionRecord[],
): Map<string, PendingQuantities> {
  const pendingByItemId = new Map<string, PendingQuantities>();
  for (const record of records) {
    const pendingQty = getPendingQty(record);
    if (pendingQty > 0) {
      const pending = pendingByItemId.get(record.itemId) ?? {
        ...NO_PENDING_QUANTITIES,
      };
      pending[record.condition] += pendingQty;
      pendingByItemId.set(record.itemId, pending);
    }
  }
  return pendingByItemId;
}

/** Dirty units stay in service. */
export function getOutOfServiceQty(
  pending: PendingQuantities = NO_PENDING_QUANTITIES,
): number {
  return pending.damaged + pending.missing;
}
