import { getEventTotals } from '@data/events/counts';
import type { Formatter } from '@data/formatter';
import { listAffectedLines } from '@data/reports/customerReport';
import type { ReportKind } from '@data/reports/reportKind';
import type { RentalEvent } from '@data/schema';

/** Summarizes a report in text, because a screen reader cannot read Android's PDF view. */
export function describeReport(
  kind: ReportKind,
  event: RentalEvent,
  formatter: Formatter,
): string {
  const { formatCount } = formatter;
  const itemsText = formatCount(event.lines.length, 'item');
  const unitsText = formatCount(getEventTotals(event).qty, 'unit');
  switch (kind) {
    case 'record':
      return `For your files: ${itemsText}, ${unitsText}, with notes and photos.`;
    case 'packingList':
      return `For the crew: ${itemsText}, ${unitsText}, by location.`;
    case 'customerReport':
      return `For the customer: ${formatCount(listAffectedLines(event).length, 'item')} with dirty, damaged or missing units. Return notes are included; event notes aren’t.`;
  }
}
