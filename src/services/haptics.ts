import { selectionAsync } from 'expo-haptics';

export function playTapFeedback(): void {
  // A device without a vibrator rejects, and the tap must still work.
  selectionAsync().catch(() => {});
}
