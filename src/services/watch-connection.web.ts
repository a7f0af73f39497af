/** In Chromium, NetInfo listens only to `navigator.connection`, and can miss going offline. */
export function watchConnection(listener: (isOnline: boolean) => void): void {
  listener(navigator.onLine);
  window.addEventListener('online', () => listener(true));
  window.addEventListener('offline', () => listener(false));
}
