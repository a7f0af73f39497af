export const TIRE_SEASONS = [
  'summer',
  'all_season',
  'all_weather',
  'winter',
  'all_terrain',
] as const;

export type TireSeason = (typeof TIRE_SEASONS)[number];
