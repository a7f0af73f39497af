// Declared, because inferring the type of this large JSON file would slow the compiler.
declare module 'us-atlas/counties-10m.json' {
  import type { GeometryCollection, Topology } from 'topojson-specification';

  const topology: Topology<Record<'nation' | 'states' | 'counties', GeometryCollection>>;
  export default topology;
}
