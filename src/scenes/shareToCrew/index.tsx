export default function ShareToCrew(): null {
  return null;
}
