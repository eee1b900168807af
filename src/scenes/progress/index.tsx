export default function Progress(): null {
  return null;
}
