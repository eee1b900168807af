import type {Match} from 'features/matches';

export function WatchMatchBanner(_props: {match: Match}): null {
  return null;
}
