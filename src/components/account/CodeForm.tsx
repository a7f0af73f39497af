import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_LIFETIME_MIN } from '@/domain/common/limits';
import { useAction } from '@/src/hooks/useAction';
import { useFormat } from '@/src/i18n/useFormat';
import { ActionButton } from '../ui/ActionButton';
import { Alert } from '../ui/Alert';
import { Button } from '../ui/Button';
import { SingleFieldForm } from './SingleFieldForm';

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
  const [resendCount, setResendCount] = useState(0);
  const resend = useAction(async () => {
    await onResend();
    setResendCount(resendCount + 1);
  });

  return (
    <>
      <Alert
        icon="mail"
        message={t(resendCount > 0 ? 'account.code.resent' : 'account.code.sent', {
          address: formatCode(address),
          minutes: CODE_LIFETIME_MIN,
        })}
      />
      <SingleFieldForm
        // A new code starts with an empty field.
        key={resendCount}
        label={t('account.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        invalidMessage={t('validation.codeInvalid')}
        submitLabel={submitLabel}
        submitIcon="check"
        onSubmit={onSubmit}
      />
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
