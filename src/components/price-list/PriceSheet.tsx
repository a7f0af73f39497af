import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPriceFormValues, priceFormSchema } from '@/domain/price-list/price-form';
import type { TirePrice } from '@/domain/tires/tire-price';
import { getTireName } from '@/domain/tires/tire-set';
import { callServer } from '@/src/api/call-server';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import { useFormat } from '@/src/i18n/useFormat';
import { createId } from '@/src/services/create-id';
import { ActionButton } from '../ui/ActionButton';
import { Button } from '../ui/Button';
import { ConfirmButton } from '../ui/Confirm';
import { FormSheet } from '../ui/FormSheet';
import { showToast } from '../ui/Toast';
import { TireSizeField } from '../vehicles/TireSizeField';
import { PriceAndStockFields, TireAttributeFields, TireNameFields } from './PriceFields';

interface PriceSheetProps {
  /** The price as it was when the sheet opened, or null to add one. */
  price: TirePrice | null;
  onClose: () => void;
}

export function PriceSheet({ price, onClose }: PriceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatCode } = useFormat();
  const [id] = useState(() => price?.id ?? createId());
  const [areAttributesShown, setAreAttributesShown] = useState(false);
  const form = useZodForm(priceFormSchema, getPriceFormValues(price));

  const save = useFormAction(form, async (row) => {
    // An untouched count is not sent, as a job may have used some of these tires meanwhile.
    await callServer('saveTirePrice', {
      ...row,
      id,
      stock: row.stock === price?.stock ? null : row.stock,
    });
    showToast(t('common.saved'));
    onClose();
  });

  return (
    <FormSheet
      title={price ? formatCode(price.tireSize) : t('prices.add')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      {!price && (
        <TireSizeField control={form.control} name="tireSize" label={t('prices.fields.size')} />
      )}
      <TireNameFields control={form.control} />
      <PriceAndStockFields control={form.control} />
      {areAttributesShown ? (
        <TireAttributeFields control={form.control} />
      ) : (
        <Button
          label={t('prices.form.attributes')}
          icon="chevron-down"
          variant="text"
          size="small"
          onPress={() => setAreAttributesShown(true)}
        />
      )}
      <ActionButton label={t('common.save')} icon="check" action={save} />
      {price && (
        <ConfirmButton
          label={t('prices.delete')}
          icon="trash-2"
          title={getTireName(price)}
          message={t('prices.deleteMessage')}
          onConfirm={() =>
            callServer('deleteTirePrice', { id, tireSize: price.tireSize }).then(onClose)
          }
        />
      )}
    </FormSheet>
  );
}
