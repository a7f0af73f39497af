// The whole of one lazy chunk. It must import nothing that the app also imports.
import 'mapbox-gl/dist/mapbox-gl.css';

export { Map } from 'mapbox-gl';
