import { expect, it } from 'vitest';
import { LANGUAGES } from '../common/languages';
import { EXAMPLE_COMMANDS } from './example-commands';
import { parseVoiceCommand } from './parse-voice-command';

it.each(LANGUAGES)('the parser understands every example in %s', (language) => {
  expect(EXAMPLE_COMMANDS[language].map((text) => parseVoiceCommand(text, language, []))).toEqual([
    { type: 'whats_next' },
    { type: 'log_work', note: '', taskIndexes: [] },
    { type: 'message_customer', text: null },
    { type: 'call_customer' },
    { type: 'start' },
    { type: 'pause' },
    { type: 'complete' },
  ]);
});
