export type MapProvider = object;
