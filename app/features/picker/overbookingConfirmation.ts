import type { ConfirmationOptions } from '@app/services/types';
import type { DateRange } from '@data/dates';
import type { Shortage } from '@data/events/shortages';
import type { Formatter } from '@data/formatter';

export function createOverbookingConfirmation(
  shortages: Shortage[],
  range: DateRange,
  { formatDateRange, formatNumber }: Formatter,
): ConfirmationOptions {
  return {
    title: `Not enough free on ${formatDateRange(range)}`,
    message: shortages
      .map(
        ({ itemName, qty }) =>
          `“${itemName}” is short by ${formatNumber(qty)}.`,
      )
      .join('\n'),
    confirmLabel: 'Add anyway',
    cancelLabel: 'Keep choosing',
  };
}
