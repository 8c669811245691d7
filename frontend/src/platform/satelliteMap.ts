export type SatelliteMapProps = object;
