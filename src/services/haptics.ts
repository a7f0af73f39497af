import { selectionAsync } from 'expo-haptics';

export function playTapFeedback(): void {
  // A device without a vibrator rejects, and the tap works all the same.
  selectionAsync().catch(() => {});
}
