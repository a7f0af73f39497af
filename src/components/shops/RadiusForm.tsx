import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { milesSchema } from '@/domain/geo/miles';
import { DEFAULT_RADIUS_MILES } from '@/domain/shops/coverage';
import { fetchZipsWithin } from '@/src/api/shops';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import { ActionButton } from '../ui/ActionButton';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormFields';

const formSchema = z.object({ miles: milesSchema });

interface RadiusFormProps {
  centerZip: string;
  onApply: (zips: string[]) => void;
}

/** Looks up every ZIP within a typed distance of `centerZip`. */
export function RadiusForm({ centerZip, onApply }: RadiusFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(formSchema, { miles: String(DEFAULT_RADIUS_MILES) });
  const apply = useFormAction(form, async ({ miles }) =>
    onApply(await fetchZipsWithin(centerZip, miles)),
  );
  return (
    <Card>
      <FormTextField
        control={form.control}
        name="miles"
        label={t('office.coverage.radiusMiles')}
        hint={t('office.coverage.radius', { zip: centerZip })}
        inputMode="numeric"
        onSubmitEditing={() => apply.run()}
      />
      <ActionButton
        label={t('office.coverage.applyRadius')}
        icon="target"
        variant="secondary"
        action={apply}
      />
    </Card>
  );
}
