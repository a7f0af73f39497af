import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WHEEL_LOCK_DECISIONS } from '@/domain/jobs/answers';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { FormRadioChips } from '../../ui/FormFields';
import type { AnswerFieldsProps } from './answer-fields-props';
import { SignatureField } from './SignatureField';

export function WheelLockFields({ job, control }: AnswerFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card tone="warning">
        <AppText>{t('fitter.forms.wheelLockTerms', { shop: job.shopName })}</AppText>
      </Card>
      <FormRadioChips
        control={control}
        name="wheelLockConsent"
        label={t('fitter.answers.wheelLockConsent')}
        options={WHEEL_LOCK_DECISIONS.map((value) => ({
          value,
          label: t(`fitter.values.${value}`),
        }))}
        isStretched
      />
      <SignatureField control={control} name="wheelLockSignature" />
    </>
  );
}
