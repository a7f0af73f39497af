import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { callServer } from '@/src/api/call-server';
import { FormSheet } from '../ui/FormSheet';
import { ContactVerification } from './ContactVerification';
import { NameForm } from './NameForm';

export type ProfileField = 'name' | 'email' | 'phone';

interface ProfileSheetProps {
  field: ProfileField;
  onClose: () => void;
}

export function ProfileSheet({ field, onClose }: ProfileSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isDirty, setIsDirty] = useState(false);
  const formProps = { submitLabel: t('common.save'), onDirtyChange: setIsDirty };
  return (
    <FormSheet
      title={t(field === 'name' ? 'account.name.label' : `account.contact.${field}`)}
      isDirty={isDirty}
      onClose={onClose}
    >
      {field === 'name' ? (
        <NameForm {...formProps} onSaved={onClose} />
      ) : (
        <ContactVerification
          {...formProps}
          channel={field}
          onSubmit={(proof) => callServer('setContact', proof).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
