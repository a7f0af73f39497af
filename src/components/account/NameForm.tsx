import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { nameSchema } from '@/domain/common/schemas';
import { saveName } from '@/src/api/account';
import { useProfile } from '@/src/auth/useSession';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import { ActionButton } from '../ui/ActionButton';
import { FormTextField } from '../ui/FormFields';

const nameFormSchema = z.object({ name: nameSchema });

interface NameFormProps {
  submitLabel: string;
  onSaved?: () => void;
  onDirtyChange?: (isDirty: boolean) => void;
}

export function NameForm({ submitLabel, onSaved, onDirtyChange }: NameFormProps): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const form = useZodForm(nameFormSchema, { name: profile.name });
  const save = useFormAction(form, async ({ name }) => {
    await saveName(profile, name);
    onSaved?.();
  });
  const { isDirty } = form.formState;
  useEffect(() => onDirtyChange?.(isDirty), [onDirtyChange, isDirty]);

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('account.name.label')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={save.run}
      />
      <ActionButton label={submitLabel} icon="check" action={save} />
    </>
  );
}
