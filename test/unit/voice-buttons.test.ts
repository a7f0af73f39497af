import { describe, expect, test } from 'vitest';
import { buildJob } from '@/dev/sample-data/build-records';
import { LANGUAGES } from '@/domain/common/languages';
import { CANCELLED_STEP, planVoiceStep } from '@/domain/voice/voice-dialog';
import { APP_LOCALES_DIRECTORY, readLocale } from '../support/locale-files';

const ACTIONS = [{ kind: 'message', text: "I'm outside" }, { kind: 'complete' }];

describe.each(LANGUAGES)("speaking a button's label in %s", (language) => {
  const strings = readLocale(APP_LOCALES_DIRECTORY, language);

  function planAnswer(text, action) {
    const job = buildJob({ status: 'in_progress', tasks: [] });
    const question = { type: 'confirm', action };
    return planVoiceStep(text, { job, language, taskLabels: [], question });
  }

  test.each(ACTIONS)('confirms $kind', (action) => {
    expect(planAnswer(strings[`voice.confirmLabel.${action.kind}`], action)).toEqual({
      type: 'perform',
      action,
    });
  });

  test.each(ACTIONS)('cancels $kind', (action) => {
    expect(planAnswer(strings['voice.cancel'], action)).toEqual(CANCELLED_STEP);
  });
});
