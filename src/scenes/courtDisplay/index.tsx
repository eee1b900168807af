export default function CourtDisplay(): null {
  return null;
}
