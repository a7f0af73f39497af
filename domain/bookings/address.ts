import type { ZipArea } from '../geo/distance';

export function formatAddress(street: string, { town, state, zip }: ZipArea): string {
  return [street, town, `${state} ${zip}`].filter(Boolean).join(', ');
}
