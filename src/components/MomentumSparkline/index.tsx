import type {Match} from 'features/matches';

export function MomentumSparkline(_props: {match: Match}): null {
  return null;
}
