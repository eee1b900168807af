import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {IconButton} from 'components/IconButton';
import {QueryContent} from 'components/QueryContent';
import {Screen} from 'components/Screen';
import {translate} from 'i18n';
import {ConnectionBanner} from 'scenes/crew/parts/ConnectionBanner';
import {EntryButtons} from 'scenes/crew/parts/EntryButtons';
import {NoServerState} from 'scenes/crew/parts/NoServerState';

import {CrewCard} from './CrewCard';
import {CrewsIntro} from './CrewsIntro';
import {useCrewListViewModel} from './useCrewListViewModel';

const SKELETON_HEIGHTS = [124, 124];

export default function CrewList(): ReactElement {
  const viewModel = useCrewListViewModel();
  const title = translate('common.tabs.crews');
  if (!viewModel.hasServer) {
    return (
      <Screen kind="tab" title={title}>
        <NoServerState />
      </Screen>
    );
  }
  if (viewModel.crewsQuery.data?.length === 0) {
    return (
      <Screen kind="tab" title={title} footer={<EntryButtons />}>
        <CrewsIntro />
      </Screen>
    );
  }
  return (
    <Screen
      kind="tab"
      title={title}
      trailing={
        <IconButton
          icon={Plus}
          variant="accent"
          label={translate('crews.list.create')}
          onPress={viewModel.openCreate}
        />
      }>
      <QueryContent
        query={viewModel.crewsQuery}
        skeletonHeights={SKELETON_HEIGHTS}>
        {summaries => (
          <>
            <ConnectionBanner />
            {summaries.map(summary => (
              <CrewCard
                key={summary.crew.id}
                summary={summary}
                onPress={() => viewModel.openCrew(summary.crew.id)}
              />
            ))}
            <Button
              label={translate('crews.list.join')}
              icon={Link}
              variant="secondary"
              onPress={viewModel.openJoin}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
