import { isSameTile, type MapTile, type TileKey } from '@/domain/geo/map-tile';
import { reportError } from '../services/crash-reports';
import { findSavedTile, saveTile } from '../services/saved-map-tiles';
import { callServer } from './call-server';

/** Returns the saved copy of a tile, or fetches and saves it. */
export async function loadMapTile(key: TileKey, highlightedZips: string[] = []): Promise<MapTile> {
  const savedTile = highlightedZips.length === 0 ? await findSavedTile(key) : null;
  if (savedTile && isSameTile(savedTile.key, key)) return savedTile;
  const tile = await callServer('getMapTile', { key, highlightedZips });
  await saveTile(tile).catch(reportError);
  return tile;
}

/** Fetches only the tiles that no saved one of the same level covers, which is about one a city. */
export async function prefetchMapTiles(keys: TileKey[]): Promise<void> {
  for (const key of keys) {
    if ((await findSavedTile(key))?.key.level !== key.level) await loadMapTile(key);
  }
}
