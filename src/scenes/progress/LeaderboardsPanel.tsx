export function LeaderboardsPanel(): null {
  return null;
}
