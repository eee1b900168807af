import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {SegmentedControl} from 'components/SegmentedControl';
import type {CrewSummary} from 'data/redux/crews/queries';
import {translate} from 'i18n';
import {formatCrewName} from 'i18n/crewText';
import {useRouteParams} from 'scenes/navigation/routes';

import {CrewBanners} from './CrewBanners';
import {Feed} from './feed';
import {InviteSheet} from './InviteSheet';
import {Leaderboard} from './Leaderboard';
import {Members} from './members';
import {CrewLoader} from './parts/CrewLoader';
import {CREW_SECTIONS, useCrewViewModel} from './useCrewViewModel';

function CrewScreen({summary}: {summary: CrewSummary}): ReactElement {
  const {crew} = summary;
  const {section, setSection, isComposing, isInviteOpen, setIsInviteOpen} =
    useCrewViewModel(summary);
  const openInvite = (): void => setIsInviteOpen(true);
  return (
    <Screen
      title={formatCrewName(crew)}
      isScrollable={false}
      trailing={
        crew.status === 'active' && (
          <IconButton
            icon={UserPlus}
            label={translate('crews.invite.open')}
            onPress={openInvite}
          />
        )
      }>
      <View className="gap-2 px-4 pb-1">
        {/* On a small phone, the keyboard leaves room for the feed or for this control. */}
        {!isComposing && (
          // With large text it scrolls sideways, because wrapped rows would cover the feed.
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="grow">
            <View className="grow">
              <SegmentedControl
                label={translate('crews.sections.label')}
                options={CREW_SECTIONS.map(value => ({
                  value,
                  label: translate(`crews.sections.${value}`),
                }))}
                value={section}
                onChange={setSection}
              />
            </View>
          </ScrollView>
        )}
        <CrewBanners summary={summary} />
      </View>
      {section === 'feed' && <Feed crew={crew} onInvite={openInvite} />}
      {section === 'leaderboard' && <Leaderboard crew={crew} />}
      {section === 'members' && <Members summary={summary} />}
      {isInviteOpen && (
        <InviteSheet crew={crew} onClose={() => setIsInviteOpen(false)} />
      )}
    </Screen>
  );
}

export default function Crew(): ReactElement {
  const {crewId} = useRouteParams<'Crew'>();
  return (
    <CrewLoader crewId={crewId}>
      {summary => <CrewScreen key={crewId} summary={summary} />}
    </CrewLoader>
  );
}
