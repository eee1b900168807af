import {z} from 'zod';

import {teamSchema} from 'features/matches';
import {
  countSetsWon,
  getLeader,
  getScoreboard,
  type MatchState,
  type Team,
} from 'features/scoring';

/** In UTF-16 code units. A longer name is cut, so that a score always fits one frame. */
const MAX_TEXT_LENGTH = 1000;
const MAX_SET_COUNT = 3;

const textSchema = z.string().max(MAX_TEXT_LENGTH);

const displayTeamSchema = z.object({
  name: textSchema,
  /** The large numeral. */
  points: z.string().max(4),
  /** Games per set in padel, points per game in pickleball. */
  sets: z
    .array(z.object({count: z.number().int().min(0), isLost: z.boolean()}))
    .max(MAX_SET_COUNT),
});

/** All that a display shows, and all that leaves the phone for a second device. */
export const displayScoreSchema = z.object({
  teams: z.object({A: displayTeamSchema, B: displayTeamSchema}),
  servingTeam: teamSchema.nullable(),
  scoreCall: z.string().max(12).nullable(),
  /** What is at stake, such as "Match point", in the language of the phone. */
  status: z.object({label: textSchema, isUrgent: z.boolean()}).nullable(),
  isEnded: z.boolean(),
  winner: teamSchema.nullable(),
  isWatchDisconnected: z.boolean(),
});

export type DisplayScore = z.infer<typeof displayScoreSchema>;
type DisplayTeam = DisplayScore['teams'][Team];

type DisplayOptions = Pick<
  DisplayScore,
  'status' | 'isEnded' | 'isWatchDisconnected'
> & {teamNames: Record<Team, string>};

/** A won match shows the sets won as its numerals, or the score of its only set. */
export function createDisplayScore(
  state: MatchState,
  {teamNames, status, isEnded, isWatchDisconnected}: DisplayOptions,
): DisplayScore {
  const scoreboard = getScoreboard(state);
  const {completedSets, winner} = scoreboard;
  const isSingleSetResult = winner !== null && completedSets.length === 1;
  const hasCurrentGames =
    state.sport === 'padel' && !scoreboard.isSuperTiebreak && !winner;

  function createTeam(team: Team): DisplayTeam {
    const name = teamNames[team].slice(0, MAX_TEXT_LENGTH);
    if (isSingleSetResult) {
      return {name, points: String(completedSets[0].score[team]), sets: []};
    }
    const sets = completedSets.map(({score}) => ({
      count: score[team],
      isLost: getLeader(score) !== team,
    }));
    const currentSet = {count: scoreboard.gamesWon[team], isLost: false};
    return {
      name,
      points: winner
        ? String(countSetsWon(completedSets)[team])
        : scoreboard.points[team],
      sets: hasCurrentGames ? [...sets, currentSet] : sets,
    };
  }

  return {
    teams: {A: createTeam('A'), B: createTeam('B')},
    servingTeam: isEnded ? null : scoreboard.servingTeam,
    scoreCall: isEnded ? null : scoreboard.scoreCall,
    status: isEnded ? null : status,
    isEnded,
    winner,
    isWatchDisconnected: isWatchDisconnected && !isEnded,
  };
}
