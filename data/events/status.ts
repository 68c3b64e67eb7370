import type { RentalEvent } from '../schema';

/** Draft or Loading: the units are in storage and lines can change. */
export function isUpcoming(event: Pick<RentalEvent, 'status'>): boolean {
  return event.status === 'draft' || event.status === 'loading';
}

/** Out or Returning: the units have left storage. */
export function isOut(event: Pick<RentalEvent, 'status'>): boolean {
  return event.status === 'out' || event.status === 'returning';
}

export function isOverdue(event: RentalEvent, today: string): boolean {
  return isOut(event) && event.endDate < today;
}
