export function BadgeUnlockHost(): null {
  return null;
}
