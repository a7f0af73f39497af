import { speak, stop } from 'expo-speech';
import type { Language } from '@/domain/common/languages';

export function stopReadingAloud(): Promise<void> {
  // A device without a speech engine rejects. Whatever is read aloud is also on the screen.
  return stop().catch(() => {});
}

export async function readAloud(text: string, language: Language): Promise<void> {
  await stopReadingAloud();
  // On iOS the recognizer leaves the app's audio session in measurement mode, which plays quietly.
  speak(text, { language, useApplicationAudioSession: false });
}
