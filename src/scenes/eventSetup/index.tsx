export default function EventSetup(): null {
  return null;
}
