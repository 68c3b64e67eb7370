import { compareDates } from '../dates';
import type { RentalEvent } from '../schema';
import { isOut, isOverdue, isUpcoming } from './status';

export type AgendaFilter = 'goingOut' | 'dueBack' | 'overdue';

/** Selects the open events that need work today. */
export const AGENDA_PREDICATES: Record<
  AgendaFilter,
  (event: RentalEvent, today: string) => boolean
> = {
  goingOut: (event, today) =>
    isUpcoming(event) && event.startDate <= today && today <= event.endDate,
  dueBack: (event, today) => isOut(event) && event.endDate === today,
  overdue: isOverdue,
};

export function sortUpcomingEvents(
  events: readonly RentalEvent[],
): RentalEvent[] {
  return events
    .filter(isUpcoming)
    .sort(
      (first, second) =>
        compareDates(first.startDate, second.startDate) ||
        compareDates(first.createdAt, second.createdAt),
    );
}

export function sortOutEvents(events: readonly RentalEvent[]): RentalEvent[] {
  return events
    .filter(isOut)
    .sort(
      (first, second) =>
        compareDates(first.endDate, second.endDate) ||
        compareDates(first.createdAt, second.createdAt),
    );
}

export function sortClosedEvents(
  events: readonly RentalEvent[],
): RentalEvent[] {
  return events
    .filter(event => event.status === 'closed')
    .sort(
      (first, second) =>
        compareDates(second.startDate, first.startDate) ||
        compareDates(second.createdAt, first.createdAt),
    );
}
