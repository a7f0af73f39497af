import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '@/domain/account/contact';
import { callServer } from '@/src/api/call-server';
import { useProfile } from '@/src/auth/useSession';
import { useCapabilities } from '@/src/hooks/useCapabilities';
import { useFormat } from '@/src/i18n/useFormat';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { ContactVerification } from './ContactVerification';
import { NameForm } from './NameForm';

/** The user's name, email and phone, each opening its own editor. */
export function ProfileRows(): ReactNode {
  const { t } = useTranslation();
  const { formatCode } = useFormat();
  const { name, email, phone } = useProfile();
  const hasSms = useCapabilities().data?.hasSms ?? true;
  const [editedField, setEditedField] = useState<'name' | 'email' | 'phone' | null>(null);
  const closeEditor = (): void => setEditedField(null);
  const missingPhoneText = t(hasSms ? 'account.contact.notAdded' : 'account.errors.smsUnavailable');

  return (
    <>
      <ListRow
        icon="user"
        title={t('account.name.label')}
        detail={name}
        onPress={() => setEditedField('name')}
      />
      <ListRow
        icon="mail"
        title={t('account.contact.email')}
        detail={email || t('account.contact.notAdded')}
        onPress={() => setEditedField('email')}
      />
      <ListRow
        icon="phone"
        title={t('account.contact.phone')}
        detail={phone ? formatCode(formatPhone(phone)) : missingPhoneText}
        onPress={hasSms ? () => setEditedField('phone') : undefined}
      />
      {editedField === 'name' && (
        <Sheet title={t('account.name.label')} onClose={closeEditor} hasUnsavedChanges>
          <NameForm submitLabel={t('common.save')} onSaved={closeEditor} />
        </Sheet>
      )}
      {(editedField === 'email' || editedField === 'phone') && (
        <Sheet title={t(`account.contact.${editedField}`)} onClose={closeEditor} hasUnsavedChanges>
          <ContactVerification
            channel={editedField}
            submitLabel={t('common.save')}
            onSubmit={(proof) => callServer('setContact', proof).then(closeEditor)}
          />
        </Sheet>
      )}
    </>
  );
}
