export default function MatchSummary(): null {
  return null;
}
