import { useAppDispatch } from '@app/redux/hooks';
import { applyRule } from '@app/redux/thunks';
import { useServices } from '@app/services/ServicesContext';
import type { Rule } from '@data/rule';

/** Resolves to whether the rule accepted `input`. */
type RuleAction = <Input>(
  rule: Rule<Input>,
  input: Input,
  rejectionTitle: string,
) => Promise<boolean>;

/** Applies a rule outside a form, and explains a rejection in a dialog. */
export function useRuleAction(): RuleAction {
  const dispatch = useAppDispatch();
  const { dialogs, triggerHaptic } = useServices();

  return async (rule, input, rejectionTitle) => {
    const result = await dispatch(applyRule(rule, input));
    if (result.status !== 'rejected') {
      return true;
    }
    triggerHaptic('warning');
    await dialogs.showAlert({
      title: rejectionTitle,
      message: result.issues.map(issue => issue.message).join('\n'),
    });
    return false;
  };
}
