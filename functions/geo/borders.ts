import { mesh } from 'topojson-client';
import type { GeometryCollection, GeometryObject } from 'topojson-specification';
import topology from 'us-atlas/counties-10m.json';
import { getWorldPoint, type WorldPoint } from './tile-paths';

type Borders = Record<'coastRings' | 'stateLines' | 'countyLines', WorldPoint[][]>;
type EdgeFilter = (first: GeometryObject, second: GeometryObject) => boolean;

const isSharedEdge: EdgeFilter = (first, second) => first !== second;
const isOuterEdge: EdgeFilter = (first, second) => first === second;

function listEdges(areas: GeometryCollection, filter: EdgeFilter): WorldPoint[][] {
  return mesh(topology, areas, filter).coordinates.map((line) =>
    line.map(([lon = 0, lat = 0]) => getWorldPoint({ lat, lon })),
  );
}

let borders: Borders | undefined;

/** The US Census Bureau's cartographic boundaries, from us-atlas. Built on first use. */
export function getBorders(): Borders {
  const { nation, states, counties } = topology.objects;
  return (borders ??= {
    coastRings: listEdges(nation, isOuterEdge),
    stateLines: listEdges(states, isSharedEdge),
    countyLines: listEdges(counties, isSharedEdge),
  });
}
