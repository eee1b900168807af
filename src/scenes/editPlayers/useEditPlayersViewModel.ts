import type {Query} from 'components/QueryContent';
import {useGetMatchQuery} from 'data/redux/matches/queries';
import {changeMatchLineup} from 'data/redux/matches/thunks';
import type {Match} from 'features/matches';
import {getLineup, setLineupPlayer, type LineupSlot} from 'features/players';
import {useCommand} from 'hooks/useCommand';
import {useAppDispatch} from 'hooks/useStore';
import {useRouteParams, useStackNavigation} from 'scenes/navigation/routes';

type EditPlayersViewModel = {
  matchQuery: Query<Match | null>;
  changePlayer(match: Match, slot: LineupSlot, playerId: string | null): void;
  changeCourt(match: Match, courtId: string | null): void;
  goBack(): void;
};

/** Each change is stored at once, so leaving the scene loses nothing. */
export function useEditPlayersViewModel(): EditPlayersViewModel {
  const {matchId} = useRouteParams<'EditPlayers'>();
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const {runCommand} = useCommand();
  return {
    matchQuery: useGetMatchQuery(matchId),
    changePlayer({setup, courtId}, slot, playerId) {
      const lineup = setLineupPlayer(getLineup(setup), slot, playerId);
      runCommand(() => dispatch(changeMatchLineup(matchId, {lineup, courtId})));
    },
    changeCourt({setup}, courtId) {
      const lineup = getLineup(setup);
      runCommand(() => dispatch(changeMatchLineup(matchId, {lineup, courtId})));
    },
    goBack: () => navigation.goBack(),
  };
}
