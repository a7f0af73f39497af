const DIRECTION_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const SPACES_AND_CONTROLS = /[\s\u0000-\u001f\u007f-\u009f]+/g;

/** Makes user text one line, which cannot add a line to a message or reorder the text around it. */
export function flattenText(text: string): string {
  return text.replace(DIRECTION_CONTROLS, '').replace(SPACES_AND_CONTROLS, ' ').trim();
}
