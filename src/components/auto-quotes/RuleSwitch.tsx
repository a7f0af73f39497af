import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/src/hooks/useAction';
import { ErrorAlert } from '../ui/Alert';
import { SwitchRow } from '../ui/ToggleRows';
import type { RuleEditor } from './useRuleEditor';

export function RuleSwitch({ editor }: { editor: RuleEditor }): ReactNode {
  const { t } = useTranslation();
  const toggle = useAction(editor.setEnabled);
  return (
    <>
      <ErrorAlert error={toggle.error} />
      <SwitchRow
        label={t('leads.rule.enable')}
        detail={editor.isTested ? undefined : t('leads.rule.enableHint')}
        value={editor.isEnabled}
        isDisabled={toggle.isPending}
        onChange={toggle.run}
      />
    </>
  );
}
