export function NightList(): null {
  return null;
}
