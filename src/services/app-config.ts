export interface AppConfig {
  firebase: { projectId: string; apiKey: string };
  /** The web app's address, for links that people share. */
  appUrl: string;
  sentryDsn: string | null;
  mapboxToken: string | null;
}

// Expo inlines each `process.env.EXPO_PUBLIC_*` expression, so the names must be written out.
export function readAppConfig(): AppConfig {
  return {
    firebase: {
      projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
      apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
    },
    appUrl: (process.env.EXPO_PUBLIC_APP_URL ?? '').replace(/\/+$/, ''),
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN || null,
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN || null,
  };
}

export function listMissingSettings({ firebase, appUrl }: AppConfig): string[] {
  const requiredSettings = {
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: firebase.projectId,
    EXPO_PUBLIC_FIREBASE_API_KEY: firebase.apiKey,
    EXPO_PUBLIC_APP_URL: appUrl,
  };
  return Object.entries(requiredSettings).flatMap(([name, value]) => (value ? [] : [name]));
}
