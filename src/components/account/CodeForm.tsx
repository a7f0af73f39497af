import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { accountCalls } from '@/domain/account/calls';
import { CODE_LIFETIME_MIN } from '@/domain/account/sign-in-code';
import { useAction } from '@/src/hooks/useAction';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import { useFormat } from '@/src/i18n/useFormat';
import { ActionButton } from '../ui/ActionButton';
import { Alert } from '../ui/Alert';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormFields';

const codeFormSchema = accountCalls.signIn.input.pick({ code: true });

interface CodeFormProps {
  address: string;
  submitLabel: string;
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<void>;
  onChangeAddress: () => void;
}

export function CodeForm({
  address,
  submitLabel,
  onSubmit,
  onResend,
  onChangeAddress,
}: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatCode } = useFormat();
  const [isResent, setIsResent] = useState(false);
  const form = useZodForm(codeFormSchema, { code: '' });
  const submit = useFormAction(form, ({ code }) => onSubmit(code));
  const resend = useAction(async () => {
    await onResend();
    setIsResent(true);
    submit.clearError();
    form.reset();
  });

  return (
    <>
      <Alert
        icon="mail"
        message={t(isResent ? 'account.code.resent' : 'account.code.sent', {
          address: formatCode(address),
          minutes: CODE_LIFETIME_MIN,
        })}
      />
      <FormTextField
        control={form.control}
        name="code"
        label={t('account.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit.run}
      />
      <ActionButton label={submitLabel} icon="check" action={submit} />
      <ActionButton
        label={t('account.code.resend')}
        icon="refresh-cw"
        variant="secondary"
        action={resend}
      />
      <Button label={t('account.code.changeAddress')} variant="text" onPress={onChangeAddress} />
    </>
  );
}
