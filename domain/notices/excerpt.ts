import { flattenText } from '../common/flatten-text';

const MAX_EXCERPT_LENGTH = 120;

export function createExcerpt(text: string): string {
  const line = flattenText(text);
  const codePoints = Array.from(line);
  if (codePoints.length <= MAX_EXCERPT_LENGTH) return line;
  return `${codePoints.slice(0, MAX_EXCERPT_LENGTH - 1).join('')}…`;
}
