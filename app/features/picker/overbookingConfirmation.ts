import { formatDialogLines } from '@app/features/events/formatDialogLines';
import type { ConfirmationOptions } from '@app/services/types';
import type { DateRange } from '@data/dates';
import type { Shortage } from '@data/events/shortages';
import type { Formatter } from '@data/formatter';

export function createOverbookingConfirmation(
  shortages: Shortage[],
  range: DateRange,
  formatter: Formatter,
): ConfirmationOptions {
  const { formatDateRange, formatNumber } = formatter;
  return {
    title: `Not enough free on ${formatDateRange(range)}`,
    message: formatDialogLines(
      shortages.map(
        ({ itemName, qty }) =>
          `“${itemName}” is short by ${formatNumber(qty)}.`,
      ),
      formatter,
    ),
    confirmLabel: 'Add anyway',
    cancelLabel: 'Keep choosing',
  };
}
