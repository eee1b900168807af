export default function Legal(): null {
  return null;
}
