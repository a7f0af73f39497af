import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QUESTION_IDS } from '@/domain/assistant/questions';
import type { AssistantSummary } from '@/domain/assistant/summary';
import type { TypedAnswer } from '@/domain/requests/request';
import { useFormat } from '@/src/i18n/useFormat';
import { DetailList, type DetailRow } from '../ui/DetailList';

const SEPARATOR = ' · ';

interface FindingsListProps {
  findings: Pick<AssistantSummary, 'symptoms' | 'positions' | 'faultCodes' | 'answers'>;
  typedAnswers?: TypedAnswer[];
  leadingRows?: DetailRow[];
}

/** What the assistant found. It is stored as IDs, so each reader sees it in their own language. */
export function FindingsList({
  findings,
  typedAnswers = [],
  leadingRows = [],
}: FindingsListProps): ReactNode {
  const { t } = useTranslation();
  const { formatCode } = useFormat();
  const { symptoms, positions, faultCodes, answers } = findings;
  const answerRows = QUESTION_IDS.flatMap((questionId) => {
    const answerId = answers[questionId];
    return answerId
      ? [{ label: t(`triage.questions.${questionId}`), value: t(`triage.answers.${answerId}`) }]
      : [];
  });
  const rows = [
    ...leadingRows,
    {
      label: t('requests.details.symptoms'),
      value: symptoms.map((id) => t(`triage.symptoms.${id}`)).join(SEPARATOR),
    },
    {
      label: t('requests.details.positions'),
      value: positions.map((id) => t(`triage.positions.${id}`)).join(SEPARATOR),
    },
    { label: t('requests.details.faultCodes'), value: faultCodes.map(formatCode).join(SEPARATOR) },
    ...answerRows,
    ...typedAnswers.map(({ questionId, text }) => ({
      label: t(`triage.questions.${questionId}`),
      value: text,
    })),
  ];
  return rows.some((row) => row.value) && <DetailList rows={rows} />;
}
