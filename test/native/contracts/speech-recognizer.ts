import { describe, expect, jest, test } from '@jest/globals';
import { setImmediate } from 'node:timers/promises';

/**
 * The tests that every SpeechRecognizer must pass. `createHarness` returns a `recognizer` that knows
 * English but not Polish, and its `microphone`, with `isAllowed`, `isOpen` and `hearText(text)`.
 */
export function describeSpeechRecognizerContract(name, createHarness) {
  async function recordText({ recognizer, microphone }, text, request = {}) {
    const controller = new AbortController();
    const result = recognizer.recognizeSpeech({
      language: 'en',
      hints: [],
      onProgress: () => {},
      stopSignal: controller.signal,
      ...request,
    });
    await setImmediate();
    if (text) microphone.hearText(text);
    controller.abort();
    return result;
  }

  describe(`SpeechRecognizer contract: ${name}`, () => {
    test.each([
      ['en', true],
      ['pl', false],
    ])('isAvailable(%s) is %s before the microphone is allowed', async (language, expected) => {
      const { recognizer, microphone } = createHarness();
      microphone.isAllowed = false;
      expect(await recognizer.isAvailable(language)).toBe(expected);
    });

    test('returns what was heard before the stop signal', async () => {
      expect(await recordText(createHarness(), 'flat tire')).toEqual({ transcript: 'flat tire' });
    });

    test('reports the transcript while it records', async () => {
      const onProgress = jest.fn();
      await recordText(createHarness(), 'flat tire', { onProgress });
      expect(onProgress).toHaveBeenLastCalledWith('flat tire');
    });

    test('has closed the microphone when it resolves', async () => {
      const harness = createHarness();
      await recordText(harness, 'flat tire');
      expect(harness.microphone.isOpen).toBe(false);
    });

    test('reports silence, even after an earlier utterance', async () => {
      const harness = createHarness();
      await recordText(harness, 'flat tire');
      expect(await recordText(harness, '')).toEqual({ problem: 'noSpeech' });
    });

    test('reports a denied microphone', async () => {
      const harness = createHarness();
      harness.microphone.isAllowed = false;
      expect(await recordText(harness, '')).toEqual({ problem: 'denied' });
    });

    test('reports an unavailable language', async () => {
      const result = await recordText(createHarness(), '', { language: 'pl' });
      expect(result).toEqual({ problem: 'unavailable' });
    });
  });
}
