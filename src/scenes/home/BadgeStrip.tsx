export function BadgeStrip(): null {
  return null;
}
