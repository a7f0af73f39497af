import { useState, type ReactNode } from 'react';
import { formatPhone, type Contact } from '@/domain/account/contact';
import { callServer } from '@/src/api/call-server';
import { useLanguage } from '@/src/i18n/language';
import { CodeForm } from './CodeForm';
import { ContactForm } from './ContactForm';

interface ContactVerificationProps {
  channel: Contact['channel'] | 'any';
  submitLabel: string;
  onSubmit: (proof: { contact: string; code: string }) => Promise<unknown>;
}

/** Asks for an email address or phone number, sends a code to it, and asks for that code. */
export function ContactVerification({
  channel,
  submitLabel,
  onSubmit,
}: ContactVerificationProps): ReactNode {
  const language = useLanguage();
  const [address, setAddress] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(contact: string): Promise<void> {
    await callServer('sendCode', { contact, language });
    setAddress(contact);
    setIsCodeSent(true);
  }

  if (!isCodeSent) {
    return (
      <ContactForm
        channel={channel}
        initialText={address}
        onSubmit={(contact) =>
          sendCode(contact.channel === 'phone' ? formatPhone(contact.address) : contact.address)
        }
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
