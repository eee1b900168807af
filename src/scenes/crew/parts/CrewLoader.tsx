import UsersRound from 'lucide-react-native/icons/users-round';
import type {ReactNode} from 'react';

import {MissingRecord} from 'components/MissingRecord';
import {QueryContent} from 'components/QueryContent';
import {Screen} from 'components/Screen';
import {useListCrewsQuery, type CrewSummary} from 'data/redux/crews/queries';
import {translate} from 'i18n';

const SKELETON_HEIGHTS = [46, 120, 56, 56];

type CrewLoaderProps = {
  crewId: string;
  children(summary: CrewSummary): ReactNode;
};

/** Renders `children` as the whole scene once the crew is loaded, and its own screen until then. */
export function CrewLoader({crewId, children}: CrewLoaderProps): ReactNode {
  const {data, isFetching, isError, refetch} = useListCrewsQuery();
  const summary = data?.find(({crew}) => crew.id === crewId);
  if (summary) {
    return children(summary);
  }
  return (
    <Screen title={translate('common.tabs.crews')}>
      <QueryContent
        // A crew that was just joined is missing until the list has reloaded.
        query={{data: isFetching ? undefined : data, isError, refetch}}
        skeletonHeights={SKELETON_HEIGHTS}>
        {() => (
          <MissingRecord
            icon={UsersRound}
            title={translate('crews.missing.title')}
            message={translate('crews.missing.message')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
