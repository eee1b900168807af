export default function AddResult(): null {
  return null;
}
