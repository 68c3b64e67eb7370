import type { ConfirmationOptions } from '@app/services/types';
import type { Availability } from '@data/availability';
import { getEventTotals, getUncountedQty } from '@data/events/counts';
import { getLineName } from '@data/events/lineDetails';
import { isFullyLoaded } from '@data/events/loading';
import { getLineShortageQty } from '@data/events/shortages';
import { isOut } from '@data/events/status';
import type { Formatter } from '@data/formatter';
import type { RecordMap } from '@data/records';
import type {
  ConditionRecord,
  EventLine,
  Item,
  RentalEvent,
} from '@data/schema';
import { joinSentences } from '@data/text';

import { formatDialogLines } from './formatDialogLines';

export function createShortDeliveryConfirmation(
  event: RentalEvent,
  itemsById: RecordMap<Item>,
  formatter: Formatter,
): ConfirmationOptions {
  const { formatCount, formatNumber } = formatter;
  const { qty, loadedQty } = getEventTotals(event);
  const lineSummaries = event.lines
    .filter(line => !isFullyLoaded(line))
    .map(
      line =>
        `${getLineName(event, line, itemsById)}: ${formatNumber(line.loadedQty)} of ${formatNumber(line.qty)} loaded`,
    );
  return {
    title: 'Deliver with unloaded items?',
    message: [
      `${formatCount(qty - loadedQty, 'unit stays', 'units stay')} in storage and won’t be expected back.`,
      formatDialogLines(lineSummaries, formatter),
    ].join('\n\n'),
    confirmLabel: 'Deliver anyway',
    cancelLabel: 'Keep loading',
  };
}

export function createReopenConfirmation(
  conditionRecords: ConditionRecord[],
  { formatCount }: Formatter,
): ConfirmationOptions {
  const writtenOffQty = conditionRecords.reduce(
    (sum, record) => sum + record.writtenOffQty,
    0,
  );
  return {
    title: 'Reopen this event?',
    message: joinSentences([
      'You can change its return counts, then close it again.',
      conditionRecords.length > 0 && 'Repairs that you recorded are kept.',
      writtenOffQty > 0 &&
        `${formatCount(writtenOffQty, 'written-off unit is', 'written-off units are')} added back to your inventory.`,
    ]),
    confirmLabel: 'Reopen event',
  };
}

export function createDeleteConfirmation(
  event: RentalEvent,
  { formatCount }: Formatter,
): ConfirmationOptions {
  const totals = getEventTotals(event);
  const photoCount = event.lines.flatMap(line => line.photos).length;
  const outQty = isOut(event)
    ? event.lines.reduce((sum, line) => sum + getUncountedQty(line), 0)
    : 0;
  return {
    title: `Delete “${event.name}”?`,
    message: joinSentences([
      photoCount > 0
        ? `Its packing list and ${formatCount(photoCount, 'evidence photo')} go with it.`
        : 'Its packing list goes with it.',
      outQty > 0 &&
        `${formatCount(outQty, 'unit is', 'units are')} still out and will show as free.`,
      totals.dirtyQty + totals.damagedQty + totals.missingQty > 0 &&
        'Anything still dirty, damaged or missing stays on your items.',
      'This can’t be undone.',
    ]),
    confirmLabel: 'Delete event',
    isDestructive: true,
  };
}

export function createLineOverbookingConfirmation(
  itemName: string,
  qty: number,
  availability: Availability,
  { formatCount, formatNumber }: Formatter,
): ConfirmationOptions {
  return {
    title: 'Book more than is free?',
    message: `Only ${formatCount(availability.freeQty, 'is', 'are')} free on these dates. “${itemName}” will be short by ${formatNumber(getLineShortageQty(qty, availability))}.`,
    confirmLabel: 'Book anyway',
  };
}

/** Returns `undefined` when Undo can restore all that the line holds. */
export function createLineRemovalConfirmation(
  itemName: string,
  line: EventLine,
  { formatCount }: Formatter,
): ConfirmationOptions | undefined {
  const hasEvidence = line.photos.length > 0 || line.returnNote !== undefined;
  if (line.loadedQty === 0 && !hasEvidence) {
    return undefined;
  }
  return {
    title: `Remove “${itemName}”?`,
    message: joinSentences([
      line.loadedQty > 0 &&
        `${formatCount(line.loadedQty, 'is', 'are')} already loaded and will need to come off the van.`,
      hasEvidence && 'Its note and photos will be deleted.',
    ]),
    confirmLabel: 'Remove item',
    isDestructive: true,
  };
}
