export type Leaderboards = object;
