import type {Query} from 'components/QueryContent';
import {useListRecentResultsQuery} from 'data/redux/crews/shareQueries';
import {createSharedResult, type SharedResult} from 'features/crews';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {useRouteParams, useStackNavigation} from 'scenes/navigation/routes';

type ResultPickerViewModel = {
  kind: SharedResult['kind'];
  resultsQuery: Query<SharedResult[]>;
  selectResult(id: string): void;
};

export function useResultPickerViewModel(): ResultPickerViewModel {
  const navigation = useStackNavigation();
  const {crewId, kind} = useRouteParams<'CrewResultPicker'>();
  const {findName} = usePlayerNames();
  const {data, isError, refetch} = useListRecentResultsQuery(kind);
  const results = data?.map(source =>
    createSharedResult(source, [], {}, findName),
  );
  return {
    kind,
    resultsQuery: {data: results, isError, refetch},
    selectResult: id =>
      navigation.navigate(
        'ShareToCrew',
        kind === 'match' ? {matchId: id, crewId} : {eventId: id, crewId},
      ),
  };
}
