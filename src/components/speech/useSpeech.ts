import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { MINUTE_MS } from '@/domain/common/time';
import { useLanguage } from '@/src/i18n/language';
import { getAdapters } from '@/src/services/adapters';
import { reportError } from '@/src/services/crash-reports';
import type { SpeechProblem, SpeechResult } from '@/src/services/speech/speech-recognizer';

/** The timeout for a recording that a tap started and nothing stopped. */
const MAX_RECORDING_MS = 2 * MINUTE_MS;

export interface Speech {
  /** Undefined until it is known. Where it is false, the user types. */
  isAvailable: boolean | undefined;
  isListening: boolean;
  /** What has been heard so far in the current recording. */
  partialTranscript: string;
  problem: SpeechProblem | null;
  startListening: () => Promise<void>;
  stopListening: () => void;
}

/** Transcribes speech in the app's language. `hints` are phrases that the user is likely to say. */
export function useSpeech(
  onTranscript: (transcript: string) => unknown,
  hints: string[] = [],
): Speech {
  const language = useLanguage();
  const { speechRecognizer } = getAdapters();
  const [partialTranscript, setPartialTranscript] = useState<string | null>(null);
  const [problem, setProblem] = useState<SpeechProblem | null>(null);
  const recording = useRef<AbortController | null>(null);
  // Null after unmounting, so that a late transcript is discarded.
  const latestOnTranscript = useRef<typeof onTranscript | null>(null);
  const { data: isAvailable } = useQuery({
    queryKey: ['isSpeechAvailable', language],
    queryFn: async () => (await speechRecognizer?.isAvailable(language)) ?? false,
  });

  useEffect(() => {
    latestOnTranscript.current = onTranscript;
    return () => {
      latestOnTranscript.current = null;
    };
  });
  useEffect(() => () => recording.current?.abort(), []);

  async function startListening(): Promise<void> {
    if (!speechRecognizer || recording.current) return;
    const controller = new AbortController();
    recording.current = controller;
    setProblem(null);
    setPartialTranscript('');
    const timer = setTimeout(() => controller.abort(), MAX_RECORDING_MS);
    const result = await speechRecognizer
      .recognizeSpeech({
        language,
        hints,
        onProgress: setPartialTranscript,
        stopSignal: controller.signal,
      })
      .catch((error): SpeechResult => {
        reportError(error);
        return { problem: 'failed' };
      });
    clearTimeout(timer);
    recording.current = null;
    setPartialTranscript(null);
    if ('problem' in result) setProblem(result.problem);
    else latestOnTranscript.current?.(result.transcript);
  }

  return {
    isAvailable,
    isListening: partialTranscript !== null,
    partialTranscript: partialTranscript ?? '',
    problem,
    startListening,
    stopListening: () => recording.current?.abort(),
  };
}
