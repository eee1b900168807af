export type LocalNetwork = object;
