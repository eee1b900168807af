export default function Story(): null {
  return null;
}
