export default function CrewList(): null {
  return null;
}
