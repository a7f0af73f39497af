/**
 * Lists the links that open driving directions to `address`, best first. The address is handed
 * over as text, because a job's coordinates may be only its ZIP's centre.
 */
export function listDirectionsUrls(address: string, platform: string): string[] {
  const destination = encodeURIComponent(address);
  const browserUrl = `https://www.google.com/maps/dir/?api=1&travelmode=driving&destination=${destination}`;
  if (platform === 'ios') return [`https://maps.apple.com/?dirflg=d&daddr=${destination}`];
  // A geo: link opens whichever maps app the fitter has made the default.
  if (platform === 'android') return [`geo:0,0?q=${destination}`, browserUrl];
  return [browserUrl];
}
