import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useGetMatchQuery} from 'data/redux/matches/queries';
import type {Match} from 'features/matches';
import {useAppSelector} from 'hooks/useStore';
import {useStackNavigation} from 'scenes/navigation/routes';

/**
 * Returns the live match, or its last state while the scene leaves: for the
 * Match Summary once the match is stored, or for Home if it was discarded.
 */
export function useShownMatch(): Match | null {
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const liveMatch = useAppSelector(state => state.liveMatch.match);
  const [shownMatch, setShownMatch] = useState(liveMatch);
  if (liveMatch && liveMatch !== shownMatch) {
    setShownMatch(liveMatch);
  }
  const {currentData: storedMatch, isFetching} = useGetMatchQuery(
    shownMatch?.id ?? '',
    {
      skip: liveMatch !== null,
    },
  );

  useEffect(() => {
    if (liveMatch || isFetching || !isFocused) {
      return;
    }
    if (storedMatch) {
      navigation.replace('MatchSummary', {matchId: storedMatch.id});
    } else {
      navigation.popToTop();
    }
  }, [isFetching, isFocused, liveMatch, navigation, storedMatch]);

  return shownMatch;
}
