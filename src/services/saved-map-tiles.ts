import { findClosestTile, isSameTile, type MapTile, type TileKey } from '@/domain/geo/map-tile';
import { readStoredJson, writeStoredJson } from './json-storage';

const STORAGE_KEY = 'map.tiles';
// Few, because the outbox shares this storage and matters more. One tile spans a city.
const MAX_SAVED_TILES = 4;

async function readSavedTiles(): Promise<MapTile[]> {
  return (await readStoredJson<MapTile[]>(STORAGE_KEY)) ?? [];
}

export async function findSavedTile(key: TileKey): Promise<MapTile | null> {
  return findClosestTile(await readSavedTiles(), key);
}

/** Keeps `tile` for offline use, in place of the oldest. */
export async function saveTile(tile: MapTile): Promise<void> {
  const otherTiles = (await readSavedTiles()).filter(({ key }) => !isSameTile(key, tile.key));
  const tiles = [{ ...tile, highlightedAreas: '' }, ...otherTiles].slice(0, MAX_SAVED_TILES);
  await writeStoredJson(STORAGE_KEY, tiles);
}
