export function DisplayLinkHandler(): null {
  return null;
}
