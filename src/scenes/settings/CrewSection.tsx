export function CrewSection(): null {
  return null;
}
