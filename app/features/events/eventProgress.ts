import { weakMapMemoize } from '@reduxjs/toolkit';

import { CONDITION_STYLES } from '@app/components/conditionStyles';
import type { ProgressSegment } from '@app/components/ProgressBar';
import {
  getConditionQty,
  getCountedQty,
  getEventTotals,
  RETURN_CONDITIONS,
} from '@data/events/counts';
import { isUpcoming } from '@data/events/status';
import type { Formatter } from '@data/formatter';
import type { RentalEvent } from '@data/schema';

/** The progress and the segment header share one pass over the lines. */
export const getCachedEventTotals = weakMapMemoize(getEventTotals);

interface EventProgress {
  /** `126/328` */
  fraction: string;
  verb: 'loaded' | 'returned' | 'counted';
  segments: ProgressSegment[];
  total: number;
}

/** Loaded units until delivery, then returned units by condition. */
export function getEventProgress(
  event: RentalEvent,
  { formatNumber }: Formatter,
): EventProgress {
  const totals = getCachedEventTotals(event);
  const formatFraction = (qty: number): string =>
    `${formatNumber(qty)}/${formatNumber(totals.qty)}`;

  if (isUpcoming(event)) {
    return {
      fraction: formatFraction(totals.loadedQty),
      verb: 'loaded',
      segments: [
        {
          value: totals.loadedQty,
          tone: totals.loadedQty === totals.qty ? 'success' : 'accent',
        },
      ],
      total: totals.qty,
    };
  }
  return {
    fraction: formatFraction(getCountedQty(totals)),
    verb: totals.missingQty > 0 ? 'counted' : 'returned',
    segments: RETURN_CONDITIONS.map(condition => ({
      value: getConditionQty(totals, condition),
      tone: CONDITION_STYLES[condition].tone,
    })),
    total: totals.qty,
  };
}
