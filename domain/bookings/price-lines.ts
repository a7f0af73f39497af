import type { InstallPlace } from '../shops/shop';
import type { PriceLine } from './job-booking';

/** Work at home or at work costs one callout, whatever its quantity. */
export function addCallout(
  lines: PriceLine[],
  calloutCents: number,
  installPlace: InstallPlace,
): PriceLine[] {
  if (installPlace === 'shop' || calloutCents === 0) return lines;
  return [...lines, { kind: 'callout', label: '', quantity: 1, unitCents: calloutCents }];
}

export function createWorkLine(label: string, priceCents: number): PriceLine {
  return { kind: 'work', label, quantity: 1, unitCents: priceCents };
}

export function sumPriceLines(lines: PriceLine[]): number {
  return lines.reduce((totalCents, line) => totalCents + line.quantity * line.unitCents, 0);
}
