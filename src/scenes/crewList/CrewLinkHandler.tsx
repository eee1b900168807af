export function CrewLinkHandler(): null {
  return null;
}
