import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { accountCalls } from '@/domain/account/calls';
import type { Contact } from '@/domain/account/contact';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import { ActionButton } from '../ui/ActionButton';
import { FormTextField } from '../ui/FormFields';

const contactFormSchema = accountCalls.sendCode.input.pick({ contact: true });

interface ContactFormProps {
  /** Chooses the label and the keypad. */
  channel: Contact['channel'] | 'any';
  initialText: string;
  onSubmit: (contact: Contact) => Promise<void>;
}

export function ContactForm({ channel, initialText, onSubmit }: ContactFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(contactFormSchema, { contact: initialText });
  const submit = useFormAction(form, ({ contact }) => onSubmit(contact));
  return (
    <>
      <FormTextField
        control={form.control}
        name="contact"
        label={t(`account.contact.${channel}`)}
        inputMode={channel === 'phone' ? 'tel' : 'email'}
        autoComplete={channel === 'phone' ? 'tel' : 'email'}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submit.run}
      />
      <ActionButton label={t('account.code.send')} icon="arrow-right" action={submit} />
    </>
  );
}
