export function getServerUrl(): URL {
  return new URL(window.location.origin);
}
