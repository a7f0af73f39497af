import type { Control } from 'react-hook-form';
import {
  isRuleTested,
  type AutoQuoteRule,
  type RuleKey,
  type RuleTerms,
} from '@/domain/auto-quotes/rule';
import {
  getRuleFormValues,
  ruleFormSchema,
  type RuleFormValues,
} from '@/domain/auto-quotes/rule-form';
import { addRule, setRuleEnabled, updateRule } from '@/src/api/auto-quote-rules';
import { useZodForm } from '@/src/hooks/useZodForm';

export interface RuleEditor {
  ruleId: string;
  control: Control<RuleFormValues, unknown, RuleTerms>;
  isDirty: boolean;
  isTested: boolean;
  isEnabled: boolean;
  /** Saves the form and then calls `onSaved`. An invalid form shows its errors instead. */
  saveRule: (onSaved: () => unknown) => Promise<void>;
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

/** `rule` is null until a new rule is first saved. */
export function useRuleEditor(key: RuleKey, rule: AutoQuoteRule | null): RuleEditor {
  const form = useZodForm(ruleFormSchema, getRuleFormValues(rule));
  const { isDirty } = form.formState;

  async function saveRule(onSaved: () => unknown): Promise<void> {
    // An untouched form must not switch the rule off, or undo another admin's edit.
    if (rule && !isDirty) {
      form.reset(getRuleFormValues(rule));
      await onSaved();
      return;
    }
    await form.handleSubmit(async (terms) => {
      await (rule ? updateRule(rule, terms) : addRule(key, terms));
      form.reset(getRuleFormValues(terms));
      await onSaved();
    })();
  }

  return {
    ruleId: key.id,
    control: form.control,
    isDirty,
    isTested: rule !== null && isRuleTested(rule) && !isDirty,
    isEnabled: rule?.enabled ?? false,
    saveRule,
    // Saving first means that the terms on screen are the ones that the server checks.
    setEnabled: (isEnabled) =>
      isEnabled ? saveRule(() => setRuleEnabled(key, true)) : setRuleEnabled(key, false),
  };
}
