export type CrewServer = object;
