const MAX_EXCERPT_LENGTH = 120;
const DIRECTION_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const SPACES_AND_CONTROLS = /[\s\u0000-\u001f\u007f-\u009f]+/g;

/** Shortens user text to one line that cannot add a mail header or reorder the text around it. */
export function createExcerpt(text: string): string {
  const line = text.replace(DIRECTION_CONTROLS, '').replace(SPACES_AND_CONTROLS, ' ').trim();
  const codePoints = Array.from(line);
  if (codePoints.length <= MAX_EXCERPT_LENGTH) return line;
  return `${codePoints.slice(0, MAX_EXCERPT_LENGTH - 1).join('')}…`;
}
