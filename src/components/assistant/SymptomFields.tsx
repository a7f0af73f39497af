import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { POSITION_IDS, SYMPTOM_IDS } from '@/domain/assistant/summary';
import { FindingsList } from '../requests/FindingsList';
import { Button } from '../ui/Button';
import { FormCheckboxChips } from '../ui/FormFields';
import { Sheet } from '../ui/Sheet';
import type { RequestForm } from './useRequestForm';

interface SymptomFieldsProps {
  control: RequestForm['control'];
  /** The codes found in the conversation, each of which can be left out. */
  foundFaultCodes: string[];
}

/** The assistant's findings, with a sheet to correct them. */
export function SymptomFields({ control, foundFaultCodes }: SymptomFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const [symptoms, positions, faultCodes, answers, typedAnswers] = useWatch({
    control,
    name: ['symptoms', 'positions', 'faultCodes', 'answers', 'typedAnswers'],
  });
  return (
    <>
      <FindingsList
        findings={{ symptoms, positions, faultCodes, answers }}
        typedAnswers={typedAnswers}
      />
      <Button
        label={t('assistant.summary.editSymptoms')}
        icon="edit-2"
        variant="secondary"
        size="small"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <Sheet title={t('assistant.summary.editSymptoms')} onClose={() => setIsEditing(false)}>
          <FormCheckboxChips
            control={control}
            name="symptoms"
            label={t('requests.details.symptoms')}
            options={SYMPTOM_IDS.map((value) => ({ value, label: t(`triage.symptoms.${value}`) }))}
          />
          <FormCheckboxChips
            control={control}
            name="positions"
            label={t('requests.details.positions')}
            options={POSITION_IDS.map((value) => ({
              value,
              label: t(`triage.positions.${value}`),
            }))}
          />
          {foundFaultCodes.length > 0 && (
            <FormCheckboxChips
              control={control}
              name="faultCodes"
              label={t('requests.details.faultCodes')}
              options={foundFaultCodes.map((value) => ({ value, label: value }))}
            />
          )}
          <Button label={t('assistant.done')} icon="check" onPress={() => setIsEditing(false)} />
        </Sheet>
      )}
    </>
  );
}
