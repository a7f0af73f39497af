import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { Fix } from '@/domain/positions/position';

export const POSITION_TASK_NAME = 'share-position';

export function convertToFix({ coords, timestamp }: LocationObject): Fix {
  // iOS reports fractions of a millisecond, and the rules want an integer.
  return { lat: coords.latitude, lon: coords.longitude, at: Math.round(timestamp) };
}

// The system can start the app for this task alone, with no screen, so the entry imports this file.
defineTask<{ locations?: LocationObject[] } | null>(POSITION_TASK_NAME, async ({ data }) => {
  const location = data?.locations?.at(-1);
  if (!location) return;
  // A static import would be circular, through tracker.ts.
  const { handleFix } = await import('./shift');
  await handleFix(convertToFix(location));
});
