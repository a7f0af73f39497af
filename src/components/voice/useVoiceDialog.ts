import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DomainError } from '@/domain/common/domain-error';
import { MAX_MESSAGE_LENGTH } from '@/domain/common/limits';
import type { Job } from '@/domain/jobs/job';
import {
  CANCELLED_STEP,
  planVoiceStep,
  type VoiceQuestion,
  type VoiceStep,
} from '@/domain/voice/voice-dialog';
import { useAction } from '@/src/hooks/useAction';
import { useLanguage } from '@/src/i18n/language';
import { readAloud } from '@/src/services/speech/read-aloud';
import { useVoiceActions } from './useVoiceActions';

interface VoiceInput {
  text: string;
  isSpoken: boolean;
}

interface VoiceTurn {
  /** Null where a button answered a question. */
  input: VoiceInput | null;
  step: VoiceStep;
  response: string;
}

export interface VoiceDialog {
  lastTurn: VoiceTurn | null;
  question: VoiceQuestion | null;
  error: unknown;
  /** Resolves to false if the input was not acted on. */
  submitInput: (input: VoiceInput) => Promise<boolean>;
  answerQuestion: (isAccepted: boolean) => Promise<boolean>;
}

export function useVoiceDialog(job: Job, taskLabels: string[]): VoiceDialog {
  const { t } = useTranslation();
  const language = useLanguage();
  const performAction = useVoiceActions(job);
  const [lastTurn, setLastTurn] = useState<VoiceTurn | null>(null);
  const lastStep = lastTurn?.step;
  const question = lastStep?.type === 'confirm' || lastStep?.type === 'dictate' ? lastStep : null;

  async function runStep(step: VoiceStep): Promise<string> {
    if (step.type === 'perform') return performAction(step.action);
    if (step.type === 'reply') return t(`voice.replies.${step.reply}`);
    if (step.type === 'dictate') return t(`voice.dictate.${step.target}`);
    return step.action.kind === 'message'
      ? t('voice.confirm.message', { text: step.action.text })
      : t('voice.confirm.complete');
  }

  const takeTurn = useAction(async (step: VoiceStep, input: VoiceInput | null) => {
    if (input && input.text.length > MAX_MESSAGE_LENGTH)
      throw new DomainError('common.errors.inputTooLarge', { limit: MAX_MESSAGE_LENGTH });
    const response = await runStep(step);
    setLastTurn({ input, step, response });
    const isNextJob = step.type === 'perform' && step.action.kind === 'next';
    if (input?.isSpoken || isNextJob) void readAloud(response, language);
  });

  function answerQuestion(isAccepted: boolean): Promise<boolean> {
    const isConfirmed = isAccepted && question?.type === 'confirm';
    return takeTurn.run(
      isConfirmed ? { type: 'perform', action: question.action } : CANCELLED_STEP,
      null,
    );
  }

  return {
    lastTurn,
    question,
    error: takeTurn.error,
    submitInput: (input) =>
      takeTurn.run(planVoiceStep(input.text, { job, language, taskLabels, question }), input),
    answerQuestion,
  };
}
