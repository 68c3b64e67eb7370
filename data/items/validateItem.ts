import { createStockIndex, type StockIndex } from '../availability';
import { getOutOfServiceQty } from '../conditions/pending';
import { formatEventNames } from '../events/formatEventNames';
import {
  type BusiestDay,
  findBusiestDay,
  type Reservation,
} from '../reservations';
import {
  rejectSchemaError,
  type RuleContext,
  type ValidationIssue,
} from '../rule';
import { type Item, itemSchema } from '../schema';
import { joinSentences } from '../text';

export function createRecordsStockIndex({
  records,
  today,
}: RuleContext): StockIndex {
  return createStockIndex({
    events: Object.values(records.openEvents),
    conditionRecords: Object.values(records.conditionRecords),
    today,
    turnaroundDays: records.settings.turnaroundDays,
  });
}

function describeBusiestDay(
  { date, reservedQty }: BusiestDay,
  reservations: readonly Reservation[],
  { records, formatter }: RuleContext,
): string {
  const events = reservations
    .filter(({ startDate, endDate }) => startDate <= date && date <= endDate)
    .flatMap(({ eventId }) => records.openEvents[eventId] ?? []);
  const verb = events.length === 1 ? 'needs' : 'need';
  return `${formatEventNames(events, formatter)} ${verb} ${formatter.formatNumber(reservedQty)} on ${formatter.formatDate(date)}.`;
}

/** Returns the user-facing message when `item.totalQty` may not be saved. */
function getQuantityError(
  item: Item,
  context: RuleContext,
  stock?: StockIndex,
): string | undefined {
  const storedQty = context.records.items[item.id]?.totalQty;
  if (item.totalQty === 0 && storedQty !== 0) {
    return 'Enter 1 or more.';
  }
  if (storedQty === undefined || item.totalQty >= storedQty) {
    return undefined;
  }

  const { reservationsByItemId, pendingByItemId } =
    stock ?? createRecordsStockIndex(context);
  const reservations = reservationsByItemId.get(item.id) ?? [];
  const busiestDay = findBusiestDay(reservations);
  const outOfServiceQty = getOutOfServiceQty(pendingByItemId.get(item.id));
  // An overbooked item may keep the quantity that it has.
  const minimumQty = Math.min(
    storedQty,
    outOfServiceQty + (busiestDay?.reservedQty ?? 0),
  );
  if (item.totalQty >= minimumQty) {
    return undefined;
  }

  const { formatCount, formatNumber } = context.formatter;
  return joinSentences([
    busiestDay && describeBusiestDay(busiestDay, reservations, context),
    outOfServiceQty > 0 &&
      `${formatCount(outOfServiceQty, 'is', 'are')} damaged or missing.`,
    `Keep at least ${formatNumber(minimumQty)}.`,
  ]);
}

/**
 * Checks `item` against its schema and `context.records`, which must hold its
 * category. Pass `stock` when validating many items, so that it is built once.
 */
export function validateItem(
  item: Item,
  context: RuleContext,
  stock?: StockIndex,
): ValidationIssue[] {
  const { error } = itemSchema.safeParse(item);
  const issues = (error ? rejectSchemaError(error).issues : []).filter(
    issue => issue.field !== 'categoryId',
  );

  if (!context.records.categories[item.categoryId]) {
    issues.push({ field: 'categoryId', message: 'Choose a category.' });
  }
  if (!issues.some(issue => issue.field === 'totalQty')) {
    const message = getQuantityError(item, context, stock);
    if (message) {
      issues.push({ field: 'totalQty', message });
    }
  }
  return issues;
}
