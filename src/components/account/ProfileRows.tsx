import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '@/domain/account/contact';
import { useProfile } from '@/src/auth/useSession';
import { useCapabilities } from '@/src/hooks/useCapabilities';
import { useFormat } from '@/src/i18n/useFormat';
import { ListRow } from '../ui/ListRow';
import { ProfileSheet, type ProfileField } from './ProfileSheet';

/** The user's name, email and phone, each opening its own editor. */
export function ProfileRows(): ReactNode {
  const { t } = useTranslation();
  const { formatCode } = useFormat();
  const { name, email, phone } = useProfile();
  const hasSms = useCapabilities().data?.hasSms ?? true;
  const [editedField, setEditedField] = useState<ProfileField | null>(null);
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
      {editedField && <ProfileSheet field={editedField} onClose={() => setEditedField(null)} />}
    </>
  );
}
