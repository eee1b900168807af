export function WatchSection(): null {
  return null;
}
