import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { MapCamera } from '@/domain/geo/map-camera';
import { getTileKey, type MapTile } from '@/domain/geo/map-tile';
import { loadMapTile } from '@/src/api/map-tiles';
import { findSavedTile } from '@/src/services/saved-map-tiles';

/** Loads the background for `camera`. Until it arrives, or if it fails, a saved tile is the fallback. */
export function useMapTile(
  camera: MapCamera,
  highlightedZips: string[],
): { tile: MapTile | null; hasFailed: boolean } {
  const key = getTileKey(camera);
  const exact = useQuery({
    queryKey: ['mapTile', key, highlightedZips.join()],
    queryFn: () => loadMapTile(key, highlightedZips),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  const saved = useQuery({
    queryKey: ['savedMapTile', key],
    queryFn: () => findSavedTile(key),
    placeholderData: keepPreviousData,
    enabled: !exact.data,
  });
  return { tile: exact.data ?? saved.data ?? null, hasFailed: exact.isError };
}
