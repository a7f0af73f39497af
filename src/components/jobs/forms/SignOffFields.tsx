import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { FormTextField } from '../../ui/FormFields';
import type { AnswerFieldsProps } from './answer-fields-props';
import { SignatureField } from './SignatureField';

export function SignOffFields({ job, control }: AnswerFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <AppText>{t('fitter.forms.signOffTerms', { shop: job.shopName })}</AppText>
      </Card>
      <FormTextField
        control={control}
        name="signerName"
        label={t('fitter.answers.signerName')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <SignatureField control={control} name="signature" />
    </>
  );
}
