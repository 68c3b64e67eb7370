import { rejectInput, rejectSchemaError, type RuleResult } from '../rule';
import {
  type EventLine,
  eventLineSchema,
  type Photo,
  type RentalEvent,
  type ReturnCondition,
} from '../schema';
import {
  getConditionQty,
  getCountedQty,
  getUncountedQty,
  hasReturnCounts,
  RETURN_CONDITIONS,
  type ReturnCounts,
} from './counts';
import {
  acceptEvent,
  createEventRule,
  createLineRule,
  type LineInput,
  replaceLine,
  type StatusGuard,
} from './eventRule';

const RETURN_GUARD: StatusGuard = {
  statuses: ['out', 'returning'],
  message: 'Returns can be counted only while the event is out.',
};

/** Counting a unit on an Out event starts its return. */
function acceptCountedEvent(event: RentalEvent): RuleResult {
  return acceptEvent(
    hasReturnCounts(event) ? { ...event, status: 'returning' } : event,
  );
}

/**
 * Sets one count. When the total would exceed `lineQty`, the excess is taken
 * from the other counts in the order of `RETURN_CONDITIONS`.
 */
export function setConditionQty<Counts extends ReturnCounts>(
  counts: Counts,
  lineQty: number,
  condition: ReturnCondition,
  qty: number,
): Counts {
  const newCounts = { ...counts, [`${condition}Qty`]: qty };
  const otherConditions = RETURN_CONDITIONS.filter(
    other => other !== condition,
  );
  return otherConditions.reduce((current, other) => {
    const excessQty = Math.max(0, getCountedQty(current) - lineQty);
    return {
      ...current,
      [`${other}Qty`]: Math.max(0, getConditionQty(current, other) - excessQty),
    };
  }, newCounts);
}

export const startReturn = createEventRule(
  { statuses: ['out'], message: 'This event isn’t out.' },
  event => acceptEvent({ ...event, status: 'returning' }),
);

/** One tap on a condition button. Good and Dirty take all uncounted units. */
export const countCondition = createLineRule<
  LineInput & { condition: ReturnCondition }
>(RETURN_GUARD, ({ event, line }, { condition }, { now }) => {
  const isUsable = condition === 'good' || condition === 'dirty';
  const addedQty = isUsable ? Math.max(1, getUncountedQty(line)) : 1;
  const qty = Math.min(line.qty, getConditionQty(line, condition) + addedQty);
  return acceptCountedEvent(
    replaceLine(event, {
      ...setConditionQty(line, line.qty, condition, qty),
      updatedAt: now,
    }),
  );
});

export const countRestAsGood = createEventRule(
  RETURN_GUARD,
  (event, _input, { now }) =>
    acceptCountedEvent({
      ...event,
      lines: event.lines.map(line => {
        const uncountedQty = getUncountedQty(line);
        return uncountedQty === 0
          ? line
          : { ...line, goodQty: line.goodQty + uncountedQty, updatedAt: now };
      }),
    }),
);

interface ReturnEntryInput extends LineInput {
  counts: ReturnCounts;
  returnNote: string;
  photos: Photo[];
}

export const saveReturnEntry = createLineRule<ReturnEntryInput>(
  RETURN_GUARD,
  ({ event, line }, { counts, returnNote, photos }, { now, formatter }) => {
    if (getCountedQty(counts) > line.qty) {
      return rejectInput(
        `Only ${formatter.formatCount(line.qty, 'was', 'were')} delivered.`,
        'counts',
      );
    }
    const result = eventLineSchema.safeParse({
      ...line,
      ...counts,
      returnNote: returnNote.trim() || undefined,
      photos,
      updatedAt: now,
    } satisfies EventLine);
    return result.success
      ? acceptCountedEvent(replaceLine(event, result.data))
      : rejectSchemaError(result.error);
  },
);
