import { EventEmitter } from 'node:events';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { deviceSpeechRecognizer } from './device-speech-recognizer';

const { Platform, recognition } = vi.hoisted(() => ({ Platform: {}, recognition: {} }));
vi.mock('react-native', () => ({ Platform }));
vi.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'US' }],
}));
vi.mock('./recognition-module', () => ({ loadRecognitionModule: async () => recognition }));

const events = new EventEmitter();

beforeEach(() => {
  Platform.OS = 'android';
  Object.assign(recognition, {
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({
      installedLocales: ['en-GB', 'en-US', 'es-US', 'cmn-Hans-CN'],
    }),
    requestMicrophonePermissionsAsync: async () => ({ granted: true }),
    addListener: (name, listener) => {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    start: vi.fn(),
    stop: () => events.emit('end'),
    abort: vi.fn(),
  });
});
afterEach(() => vi.useRealTimers());

/** Records in English while the native module emits `script`, then releases the button. */
function recognizeScript(script, controller = new AbortController()) {
  recognition.start.mockImplementation(() => {
    for (const [name, event] of script) events.emit(name, event);
    controller.abort();
  });
  return deviceSpeechRecognizer.recognizeSpeech({
    language: 'en',
    hints: [],
    onProgress: () => {},
    stopSignal: controller.signal,
  });
}

function buildResult(transcript, isFinal) {
  return ['result', { isFinal, results: [{ transcript }] }];
}

describe('availability', () => {
  it.each([
    ['android', 'es', true],
    ['android', 'zh', true],
    ['android', 'pl', false],
    ['ios', 'en', true],
    ['ios', 'es', false],
    ['web', 'en', false],
  ])('on an English %s device, %s is %s', async (os, language, expected) => {
    Platform.OS = os;
    expect(await deviceSpeechRecognizer.isAvailable(language)).toBe(expected);
  });

  it('is false where audio would leave the device', async () => {
    recognition.supportsOnDeviceRecognition = () => false;
    expect(await deviceSpeechRecognizer.isAvailable('en')).toBe(false);
  });

  it('is false where the native module fails', async () => {
    recognition.getSupportedLocales = () => Promise.reject(new Error('error_5'));
    expect(await deviceSpeechRecognizer.isAvailable('en')).toBe(false);
  });
});

describe('recognition', () => {
  it("runs on the device, in the device's own locale", async () => {
    await recognizeScript([]);
    expect(recognition.start).toHaveBeenCalledWith(
      expect.objectContaining({ lang: 'en-US', requiresOnDeviceRecognition: true }),
    );
  });

  it('joins the segments on both sides of a pause', async () => {
    const script = [
      buildResult('log', false),
      buildResult('log work', true),
      buildResult(' new valve', false),
    ];
    expect(await recognizeScript(script)).toEqual({ transcript: 'log work new valve' });
  });

  it('keeps the words heard before an interruption', async () => {
    const script = [buildResult('new valve', false), ['error', { error: 'interrupted' }]];
    expect(await recognizeScript(script)).toEqual({ transcript: 'new valve' });
  });

  it('reports a denied microphone', async () => {
    recognition.requestMicrophonePermissionsAsync = async () => ({ granted: false });
    expect(await recognizeScript([])).toEqual({ problem: 'denied' });
  });

  it('does not open the microphone if the button was released during the permission prompt', async () => {
    const controller = new AbortController();
    controller.abort();
    await recognizeScript([], controller);
    expect(recognition.start).not.toHaveBeenCalled();
  });

  it('aborts a recognizer that never emits end', async () => {
    vi.useFakeTimers();
    recognition.stop = () => {};
    await Promise.all([recognizeScript([]), vi.runAllTimersAsync()]);
    expect(recognition.abort).toHaveBeenCalledOnce();
  });

  it('removes its listeners', async () => {
    await recognizeScript([buildResult('pause', true)]);
    expect(events.eventNames()).toEqual([]);
  });
});
