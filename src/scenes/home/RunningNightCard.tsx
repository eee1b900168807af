export function RunningNightCard(): null {
  return null;
}
