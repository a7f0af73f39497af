import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ANSWER_KEYS, isSignatureAnswer, isWheelAnswer, WHEEL_FIELDS } from '@/domain/jobs/answers';
import type { Job } from '@/domain/jobs/job';
import { AppText } from '../ui/AppText';
import { DetailList } from '../ui/DetailList';
import { Field } from '../ui/Field';
import { Section } from '../ui/Section';
import { SignatureImage } from './forms/SignatureImage';
import { WheelGrid } from './forms/WheelGrid';
import { useJobLabels } from './useJobLabels';

/** Every answer on a job's forms, read-only. */
export function JobReadings({ job: { formAnswers } }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const { getAnswerLabel, formatAnswer } = useJobLabels();
  const answeredKeys = ANSWER_KEYS.filter((key) => formAnswers[key]);
  if (answeredKeys.length === 0) return null;
  const rows = answeredKeys
    .filter((key) => !isWheelAnswer(key) && !isSignatureAnswer(key))
    .map((key) => ({
      label: getAnswerLabel(key),
      value: formatAnswer(key, formAnswers[key] ?? ''),
    }));

  return (
    <Section title={t('fitter.forms.readings.title')}>
      {answeredKeys.some(isWheelAnswer) && (
        <WheelGrid>
          {(wheel) =>
            WHEEL_FIELDS.map((field) => (
              <View key={field} className="flex-row items-center justify-between gap-2">
                <AppText variant="detail" tone="muted" className="shrink">
                  {t(`fitter.answers.${field}`)}
                </AppText>
                <AppText variant="subheading">{formAnswers[`${field}_${wheel}`] || '–'}</AppText>
              </View>
            ))
          }
        </WheelGrid>
      )}
      {rows.length > 0 && <DetailList rows={rows} />}
      {answeredKeys.filter(isSignatureAnswer).map((key) => (
        <Field key={key} label={getAnswerLabel(key)}>
          <SignatureImage value={formAnswers[key] ?? ''} label={getAnswerLabel(key)} />
        </Field>
      ))}
    </Section>
  );
}
