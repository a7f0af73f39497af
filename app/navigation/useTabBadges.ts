import type { TabName } from './TabBar';

export function useTabBadges(): Partial<Record<TabName, number>> {
  return {};
}
