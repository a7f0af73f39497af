const DIRECTION_OVERRIDES = /[\u202d\u202e]/g;

/** An override shows text in reverse, which can disguise a link or get an address past masking. */
export function removeDirectionOverrides(text: string): string {
  return text.replace(DIRECTION_OVERRIDES, '');
}
