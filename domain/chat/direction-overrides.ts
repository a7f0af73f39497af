/** The two overrides, and the embedding and isolates that can open a right-to-left run. */
const DIRECTION_OVERRIDES = /[\u202b\u202d\u202e\u2067\u2068]/g;

/**
 * An override shows text in reverse, which can disguise a link or get an address past masking.
 * Left open in a name, any of these reorders the time or price that follows it.
 */
export function removeDirectionOverrides(text: string): string {
  return text.replace(DIRECTION_OVERRIDES, '');
}
