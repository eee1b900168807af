import {useMemo, useState} from 'react';

import {useGetMatchQuery} from 'data/redux/matches/queries';
import {selectIsWatchReachable} from 'data/redux/watch/slice';
import {createDisplayScore, type DisplayScore} from 'features/display';
import {getMatchState, type Match} from 'features/matches';
import {getScoreboard, type Scoreboard} from 'features/scoring';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {useAppSelector} from 'hooks/useStore';
import {joinDetails, listScoreStatuses, translate} from 'i18n';

export type DisplayedScore = {
  match: Match;
  scoreboard: Scoreboard;
  score: DisplayScore;
};

/** The live match; after it ends, its stored result until the next one starts or it is deleted. */
function useDisplayedMatch(): Match | null {
  const liveMatch = useAppSelector(state => state.liveMatch.match);
  const [lastLiveMatch, setLastLiveMatch] = useState(liveMatch);
  if (liveMatch && liveMatch !== lastLiveMatch) {
    setLastLiveMatch(liveMatch);
  }
  const {currentData: storedMatch} = useGetMatchQuery(lastLiveMatch?.id ?? '', {
    skip: liveMatch !== null || lastLiveMatch === null,
  });
  return liveMatch ?? (storedMatch === undefined ? lastLiveMatch : storedMatch);
}

function getStatus(
  scoreboard: Scoreboard,
  match: Match,
): DisplayScore['status'] {
  const statuses = listScoreStatuses(scoreboard, match.setup.rules);
  if (scoreboard.isTiebreak) {
    const key = scoreboard.isSuperTiebreak ? 'superTiebreak' : 'tiebreak';
    statuses.push({label: translate(`liveScore.${key}`), isUrgent: false});
  }
  return statuses.length === 0
    ? null
    : {
        label: joinDetails(...statuses.map(({label}) => label)),
        isUrgent: statuses.some(({isUrgent}) => isUrgent),
      };
}

export function useDisplayedScore(): DisplayedScore | null {
  const match = useDisplayedMatch();
  const isWatchReachable = useAppSelector(selectIsWatchReachable);
  const {getTeamNames} = usePlayerNames();

  return useMemo(() => {
    if (!match) {
      return null;
    }
    const state = getMatchState(match);
    const scoreboard = getScoreboard(state);
    const score = createDisplayScore(state, {
      teamNames: getTeamNames(match.setup),
      status: getStatus(scoreboard, match),
      isEnded: match.status !== 'live',
      isWatchDisconnected: match.writer === 'watch' && !isWatchReachable,
    });
    return {match, scoreboard, score};
  }, [getTeamNames, isWatchReachable, match]);
}
