const PHOTO_UPLOAD_PATTERN = /uploadId/;

/** Controls whether `page` reaches the backend. Its own files still load, as an installed app's do. */
export async function controlBackendLink(page) {
  const context = page.context();
  const webPort = new URL(page.url()).port;
  let isReachable = true;
  let onPhotoUpload = null;

  await context.route(
    (url) => url.port !== webPort,
    (route) => {
      if (onPhotoUpload && PHOTO_UPLOAD_PATTERN.test(route.request().postData() ?? '')) {
        isReachable = false;
        onPhotoUpload();
        onPhotoUpload = null;
      }
      return isReachable ? route.fallback() : route.abort();
    },
  );

  return {
    enterAirplaneMode: () => {
      isReachable = false;
      return context.setOffline(true);
    },
    /** Afterwards the device reports a network, but the backend stays unreachable. */
    restartApp: async () => {
      await context.setOffline(false);
      await page.reload();
    },
    /** Resolves once the link has dropped under the request that carries a photo. */
    dropDuringPhoto: () => new Promise((resolve) => (onPhotoUpload = resolve)),
    reconnect: async () => {
      await context.setOffline(true);
      await page.waitForFunction(() => !navigator.onLine);
      isReachable = true;
      await context.setOffline(false);
    },
  };
}
