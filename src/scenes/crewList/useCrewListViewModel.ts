import type {Query} from 'components/QueryContent';
import {useListCrewsQuery, type CrewSummary} from 'data/redux/crews/queries';
import {useServices} from 'hooks/useServices';
import {useStackNavigation} from 'scenes/navigation/routes';

type CrewListViewModel = {
  hasServer: boolean;
  crewsQuery: Query<CrewSummary[]>;
  openCrew(crewId: string): void;
  openCreate(): void;
  openJoin(): void;
};

export function useCrewListViewModel(): CrewListViewModel {
  const navigation = useStackNavigation();
  return {
    hasServer: useServices().crewServer.url !== null,
    crewsQuery: useListCrewsQuery(),
    openCrew: crewId => navigation.navigate('Crew', {crewId}),
    openCreate: () => navigation.navigate('CrewCreate'),
    openJoin: () => navigation.navigate('CrewJoin'),
  };
}
