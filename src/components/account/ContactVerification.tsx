import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contact } from '@/domain/account/contact';
import { callServer } from '@/src/api/call-server';
import { useLanguage } from '@/src/i18n/language';
import { CodeForm } from './CodeForm';
import { SingleFieldForm } from './SingleFieldForm';

interface ContactVerificationProps {
  /** Chooses the label and the keypad. */
  channel: Contact['channel'] | 'any';
  submitLabel: string;
  onSubmit: (proof: { contact: string; code: string }) => Promise<unknown>;
  onDirtyChange?: (isDirty: boolean) => void;
}

/** Asks for an email address or phone number, sends a code to it, and asks for that code. */
export function ContactVerification({
  channel,
  submitLabel,
  onSubmit,
  onDirtyChange,
}: ContactVerificationProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [address, setAddress] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(contact: string): Promise<void> {
    const { formattedAddress } = await callServer('sendCode', { contact, language });
    setAddress(formattedAddress);
    setIsCodeSent(true);
  }

  if (!isCodeSent) {
    return (
      <SingleFieldForm
        label={t(`account.contact.${channel}`)}
        initialText={address}
        inputMode={channel === 'phone' ? 'tel' : 'email'}
        autoComplete={channel === 'phone' ? 'tel' : 'email'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        invalidMessage={t('validation.contactInvalid')}
        submitLabel={t('account.code.send')}
        submitIcon="arrow-right"
        onChangeText={(text) => onDirtyChange?.(text !== '')}
        onSubmit={sendCode}
      />
    );
  }
  return (
    <CodeForm
      address={address}
      submitLabel={submitLabel}
      onSubmit={(code) => onSubmit({ contact: address, code })}
      onResend={() => sendCode(address)}
      onChangeAddress={() => setIsCodeSent(false)}
    />
  );
}
