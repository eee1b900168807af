export function StartOnWatchButton(): null {
  return null;
}
