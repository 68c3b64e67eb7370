import type { RentalEvent } from '../schema';
import { REPORT_TITLES, type ReportKind } from './reportKind';

const MAX_EVENT_NAME_LENGTH = 50;

/** Returns a name of `[A-Za-z0-9-]`, such as `Garden-wedding-Packing-list-2027-06-10.pdf`. */
export function getReportFileName(
  kind: ReportKind,
  event: RentalEvent,
): string {
  const unaccentedName = event.name
    .slice(0, MAX_EVENT_NAME_LENGTH)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '');
  const words = `${unaccentedName} ${REPORT_TITLES[kind]} ${event.startDate}`
    .split(/[^A-Za-z0-9]+/)
    .filter(Boolean);
  return `${words.join('-')}.pdf`;
}
