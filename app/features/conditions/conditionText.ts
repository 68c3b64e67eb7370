import { convertTimestampToDate } from '@data/dates';
import type { Formatter } from '@data/formatter';
import type { Condition, ConditionRecord } from '@data/schema';

/** What a unit has been once its condition is resolved. */
export const RESOLUTION_VERBS: Record<Condition, string> = {
  dirty: 'cleaned',
  damaged: 'repaired',
  missing: 'found',
};

/** `36 need washing`, `1 damaged`, `2 missing` */
export function formatPendingQty(
  condition: Condition,
  qty: number,
  formatter: Formatter,
): string {
  return condition === 'dirty'
    ? formatter.formatCount(qty, 'needs washing', 'need washing')
    : `${formatter.formatNumber(qty)} ${condition}`;
}

/** `Graduation party · Jun 5` */
export function formatConditionSource(
  record: ConditionRecord,
  formatter: Formatter,
): string {
  const date = convertTimestampToDate(record.createdAt);
  return `${record.eventName ?? 'Reported in storage'} · ${formatter.formatDate(date).replaceAll(' ', '\u00a0')}`;
}
