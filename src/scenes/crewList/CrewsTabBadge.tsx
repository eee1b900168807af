export function CrewsTabBadge(): null {
  return null;
}
