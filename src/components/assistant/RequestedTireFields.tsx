import { Fragment, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createRequestedTires } from '@/domain/requests/requested-tires';
import { countTires, MAX_TIRE_QUANTITY } from '@/domain/tires/tire-set';
import { FormStepper, FormTextField } from '../ui/FormFields';
import { SwitchRow } from '../ui/ToggleRows';
import type { RequestForm } from './useRequestForm';

/** Size and quantity. The size is one text field, because a request also takes sizes that search cannot. */
export function RequestedTireFields({ form }: { form: RequestForm }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, replace } = useFieldArray({ control, name: 'tires' });
  const isStaggered = fields.length > 1;
  const frontSizeLabel = t(isStaggered ? 'garage.size.front' : 'garage.size.label');
  const frontQuantityLabel = t(
    isStaggered ? 'assistant.summary.frontQuantity' : 'assistant.summary.quantity',
  );

  function setStaggered(isOn: boolean): void {
    const tires = form.getValues('tires');
    const frontSize = tires[0]?.tireSize ?? '';
    const sizes = isOn ? [frontSize, ''] : [frontSize];
    replace(
      createRequestedTires(
        sizes,
        Math.min(Math.max(countTires(tires), sizes.length), MAX_TIRE_QUANTITY),
      ),
    );
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          <FormTextField
            control={control}
            name={`tires.${index}.tireSize`}
            label={index === 0 ? frontSizeLabel : t('garage.size.rear')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormStepper
            control={control}
            name={`tires.${index}.quantity`}
            label={index === 0 ? frontQuantityLabel : t('assistant.summary.rearQuantity')}
            min={1}
            max={MAX_TIRE_QUANTITY}
          />
        </Fragment>
      ))}
      <SwitchRow label={t('garage.size.staggered')} value={isStaggered} onChange={setStaggered} />
    </>
  );
}
