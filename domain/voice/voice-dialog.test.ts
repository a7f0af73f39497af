import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildJob } from '@/dev/sample-data/build-records';
import { EXAMPLE_COMMANDS } from './example-commands';
import { planVoiceStep } from './voice-dialog';

const MESSAGE_ACTION = { kind: 'message', text: "I'm outside" };
const MESSAGE_QUESTION = { type: 'confirm', action: MESSAGE_ACTION };

function planStep(text, jobOverrides = {}, question = null) {
  const job = buildJob({ status: 'in_progress', ...jobOverrides });
  const taskLabels = job.tasks.map((task) => task.label);
  return planVoiceStep(text, { job, language: 'en', taskLabels, question });
}

describe('a message', () => {
  it('is confirmed before it is sent', () => {
    expect(planStep("Tell the customer I'm outside")).toEqual(MESSAGE_QUESTION);
  });

  it('is sent after a yes', () => {
    expect(planStep('yes', {}, MESSAGE_QUESTION)).toEqual({
      type: 'perform',
      action: MESSAGE_ACTION,
    });
  });

  it('is discarded after a no', () => {
    expect(planStep('no', {}, MESSAGE_QUESTION)).toEqual({ type: 'reply', reply: 'cancelled' });
  });

  it('survives an answer that was misheard', () => {
    expect(planStep('yet sand', {}, MESSAGE_QUESTION)).toEqual(MESSAGE_QUESTION);
  });

  it('is taken word for word when dictated, even if it resembles a command', () => {
    const question = planStep('Message customer');
    expect(planStep('Call me', {}, question).action).toEqual({ kind: 'message', text: 'Call me' });
  });
});

describe('logged work', () => {
  it('names the task to tick', () => {
    expect(planStep('Log work done: patched the tire').action).toEqual({
      kind: 'note',
      note: 'patched the tire',
      taskIndexes: [0],
    });
  });

  it('can be dictated in a second utterance', () => {
    const question = planStep('Log work done');
    expect(planStep('checked the pressures', {}, question).action.taskIndexes).toEqual([1]);
  });

  it('ticks nothing on a closed job', () => {
    const step = planStep('Log work done: patched the tire', { status: 'completed' });
    expect(step.action.taskIndexes).toEqual([]);
  });
});

it.each([
  ['start', 'in_progress', 'alreadyStarted'],
  ['pause', 'paused', 'alreadyPaused'],
  ['pause', 'booked', 'notStarted'],
  ['complete', 'en_route', 'notStarted'],
  ['complete', 'in_progress', 'tasksOpen'],
  ['start', 'cancelled', 'jobClosed'],
])('refuses to %s a job that is %s', (text, status, reply) => {
  expect(planStep(text, { status })).toEqual({ type: 'reply', reply });
});

it('refuses to call a customer without a phone number', () => {
  const customer = { name: 'Dana', phone: '', email: 'dana@example.com' };
  expect(planStep('Call the customer', { customer }).reply).toBe('noPhone');
});

it('never sends or completes on a single utterance', () => {
  const phrases = fc.constantFrom(...EXAMPLE_COMMANDS.en, 'yes', 'send it', 'done', 'the job');
  fc.assert(
    fc.property(fc.array(phrases, { maxLength: 3 }), (parts) => {
      const step = planStep(parts.join(' '), { tasks: [] });
      const performedKind = step.type === 'perform' ? step.action.kind : null;
      expect(['message', 'complete']).not.toContain(performedKind);
    }),
  );
});
