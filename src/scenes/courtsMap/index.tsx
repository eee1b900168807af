export default function CourtsMap(): null {
  return null;
}
