export function WorkoutBanner(_props: {
  matchId: string;
  isCompact?: boolean;
}): null {
  return null;
}
