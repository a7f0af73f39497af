// Decides what the assistant does with each utterance. The app performs the resulting action.
import type { Language } from '../common/languages';
import type { Job } from '../jobs/job';
import { isJobActive } from '../jobs/job-work';
import { canTransition, meetsCompletionRule } from '../jobs/transitions';
import { findNamedTasks } from './match-tasks';
import { parseConfirmation } from './parse-confirmation';
import { parseVoiceCommand, type VoiceCommand } from './parse-voice-command';

/** What cannot be taken back, and so is confirmed first. */
type IrreversibleAction = { kind: 'message'; text: string } | { kind: 'complete' };

export type VoiceAction =
  | IrreversibleAction
  | { kind: 'call' | 'next' | 'start' | 'pause' }
  /** `taskIndexes` refer to the job's open tasks that the note names. */
  | { kind: 'note'; note: string; taskIndexes: number[] };

type VoiceReply =
  | 'unknown'
  | 'cancelled'
  | 'noPhone'
  | 'alreadyStarted'
  | 'alreadyPaused'
  | 'notStarted'
  | 'jobClosed'
  | 'tasksOpen';

/** A step that the next utterance answers. */
export type VoiceQuestion =
  { type: 'dictate'; target: 'message' | 'note' } | { type: 'confirm'; action: IrreversibleAction };

export type VoiceStep =
  VoiceQuestion | { type: 'perform'; action: VoiceAction } | { type: 'reply'; reply: VoiceReply };

interface DialogContext {
  job: Job;
  language: Language;
  /** The labels of `job.tasks` in `language`. */
  taskLabels: string[];
  question: VoiceQuestion | null;
}

export const CANCELLED_STEP: VoiceStep = { type: 'reply', reply: 'cancelled' };

function findStatusProblem(job: Job, kind: 'start' | 'pause' | 'complete'): VoiceReply | null {
  if (!isJobActive(job)) return 'jobClosed';
  if (kind === 'start') return job.status === 'in_progress' ? 'alreadyStarted' : null;
  if (!canTransition(job.status, 'completed')) return 'notStarted';
  if (kind === 'pause') return job.status === 'paused' ? 'alreadyPaused' : null;
  return meetsCompletionRule(job) ? null : 'tasksOpen';
}

function planCommand(command: VoiceCommand, job: Job): VoiceStep {
  switch (command.type) {
    case 'unknown':
      return { type: 'reply', reply: 'unknown' };
    case 'whats_next':
      return { type: 'perform', action: { kind: 'next' } };
    case 'call_customer':
      return job.customer.phone
        ? { type: 'perform', action: { kind: 'call' } }
        : { type: 'reply', reply: 'noPhone' };
    case 'message_customer':
      return command.text
        ? { type: 'confirm', action: { kind: 'message', text: command.text } }
        : { type: 'dictate', target: 'message' };
    case 'log_work': {
      if (!command.note) return { type: 'dictate', target: 'note' };
      // A closed job still takes notes, but its checklist is final.
      const taskIndexes = command.taskIndexes.filter(
        (index) => isJobActive(job) && !job.tasks[index]?.done,
      );
      return { type: 'perform', action: { kind: 'note', note: command.note, taskIndexes } };
    }
    default: {
      const kind = command.type;
      const reply = findStatusProblem(job, kind);
      if (reply) return { type: 'reply', reply };
      return kind === 'complete'
        ? { type: 'confirm', action: { kind } }
        : { type: 'perform', action: { kind } };
    }
  }
}

function readCommand(
  text: string,
  { language, taskLabels, question }: DialogContext,
): VoiceCommand {
  if (question?.type !== 'dictate') return parseVoiceCommand(text, language, taskLabels);
  return question.target === 'message'
    ? { type: 'message_customer', text }
    : { type: 'log_work', note: text, taskIndexes: findNamedTasks(text, language, taskLabels) };
}

export function planVoiceStep(text: string, context: DialogContext): VoiceStep {
  const { job, language, question } = context;
  const pendingAction = question?.type === 'confirm' ? question.action.kind : undefined;
  const answer = question && parseConfirmation(text, language, pendingAction);
  if (answer === false) return CANCELLED_STEP;
  const command = readCommand(text, context);
  if (question?.type === 'confirm') {
    if (answer) return { type: 'perform', action: question.action };
    // A misheard answer must neither confirm nor discard a dictated message.
    if (command.type === 'unknown') return question;
  }
  return planCommand(command, job);
}
