export function FakeGradient(): null {
  return null;
}
