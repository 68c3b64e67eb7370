import type { z } from 'zod';

import type { Formatter } from './formatter';
import type { BusinessRecords, RecordChanges } from './records';

/** Everything that a rule may read besides its input. */
export interface RuleContext {
  records: BusinessRecords;
  /** The current calendar date, `YYYY-MM-DD`. */
  today: string;
  /** The current instant, ISO 8601. */
  now: string;
  createId: () => string;
  formatter: Formatter;
}

export interface ValidationIssue {
  /** The input field that is invalid. Absent when the whole action is refused. */
  field?: string;
  /** Text for the user. */
  message: string;
}

export interface RuleRejection {
  isAccepted: false;
  issues: ValidationIssue[];
}

export type RuleResult =
  { isAccepted: true; changes: RecordChanges } | RuleRejection;

/** A pure function that turns a user action into record changes or a rejection. */
export type Rule<Input> = (input: Input, context: RuleContext) => RuleResult;

export function acceptChanges(changes: RecordChanges): RuleResult {
  return { isAccepted: true, changes };
}

export function rejectInput(message: string, field?: string): RuleRejection {
  return { isAccepted: false, issues: [{ field, message }] };
}

export function rejectSchemaError(error: z.ZodError): RuleRejection {
  return {
    isAccepted: false,
    issues: error.issues.map(issue => ({
      field: issue.path[0]?.toString(),
      message: issue.message,
    })),
  };
}
