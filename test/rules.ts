import { applyChanges, type BusinessRecords } from '@data/records';
import type { Rule, RuleContext, ValidationIssue } from '@data/rule';

import { createTestId, FORMATTER, NOW, TODAY } from './builders';

export function buildRuleContext(records: BusinessRecords): RuleContext {
  return {
    records,
    today: TODAY,
    now: NOW,
    createId: createTestId,
    formatter: FORMATTER,
  };
}

/** Returns the records after `rule`. Throws when the rule rejects `input`. */
export function runRule<Input>(
  records: BusinessRecords,
  rule: Rule<Input>,
  input: Input,
): BusinessRecords {
  const result = rule(input, buildRuleContext(records));
  if (!result.isAccepted) {
    throw new Error(`${rule.name} rejected: ${JSON.stringify(result.issues)}`);
  }
  return applyChanges(records, result.changes);
}

/** Returns the issues that `rule` reports; empty when it accepts `input`. */
export function getRuleIssues<Input>(
  records: BusinessRecords,
  rule: Rule<Input>,
  input: Input,
): ValidationIssue[] {
  const result = rule(input, buildRuleContext(records));
  return result.isAccepted ? [] : result.issues;
}
