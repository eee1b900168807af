export function PartnersAndRivals(): null {
  return null;
}
