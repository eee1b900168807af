import FileX from 'lucide-react-native/icons/file-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import type {ReactElement} from 'react';

import {EmptyState} from 'components/EmptyState';
import {MissingRecord} from 'components/MissingRecord';
import {QueryContent} from 'components/QueryContent';
import {Screen} from 'components/Screen';
import {useListCrewsQuery} from 'data/redux/crews/queries';
import {useGetResultSourceQuery} from 'data/redux/crews/shareQueries';
import {useServices} from 'hooks/useServices';
import {translate} from 'i18n';
import {EntryButtons} from 'scenes/crew/parts/EntryButtons';
import {NoServerState} from 'scenes/crew/parts/NoServerState';
import {useRouteParams} from 'scenes/navigation/routes';

import {ShareForm} from './ShareForm';

const SKELETON_HEIGHTS = [123, 60, 220];

function NoCrewState(): ReactElement {
  return useServices().crewServer.url === null ? (
    <NoServerState />
  ) : (
    <EmptyState
      icon={UsersRound}
      title={translate('crews.share.noCrewTitle')}
      message={translate('crews.share.noCrewMessage')}>
      <EntryButtons shouldReturn />
    </EmptyState>
  );
}

export default function ShareToCrew(): ReactElement {
  const {crewId, ...resultId} = useRouteParams<'ShareToCrew'>();
  const sourceQuery = useGetResultSourceQuery(resultId);
  const crewsQuery = useListCrewsQuery();
  const crews = crewsQuery.data
    ?.map(summary => summary.crew)
    .filter(
      crew => crew.status === 'active' && crew.id === (crewId ?? crew.id),
    );

  if (sourceQuery.data && crews?.length) {
    return <ShareForm source={sourceQuery.data} crews={crews} />;
  }
  return (
    <Screen title={translate('crews.share.title')}>
      <QueryContent query={sourceQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {source =>
          source ? (
            <QueryContent query={crewsQuery} skeletonHeights={SKELETON_HEIGHTS}>
              {() => <NoCrewState />}
            </QueryContent>
          ) : (
            <MissingRecord
              icon={FileX}
              title={translate('crews.share.missingTitle')}
              message={translate('crews.share.missingMessage')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
