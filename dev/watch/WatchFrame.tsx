export function WatchFrame(): null {
  return null;
}
