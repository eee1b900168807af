export const leaderboards = {};
