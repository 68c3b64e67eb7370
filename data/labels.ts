import type { EventStatus, ReturnCondition } from './schema';

// The words that screens and PDFs share.

export const STATUS_LABELS: Record<EventStatus, string> = {
  draft: 'Draft',
  loading: 'Loading',
  out: 'Out',
  returning: 'Returning',
  closed: 'Closed',
};

export const CONDITION_LABELS: Record<ReturnCondition, string> = {
  good: 'Good',
  dirty: 'Dirty',
  damaged: 'Damaged',
  missing: 'Missing',
};
