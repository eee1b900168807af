export function HealthSection(): null {
  return null;
}
