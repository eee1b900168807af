import MapPin from 'lucide-react-native/icons/map-pin';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';

import {Columns} from 'components/Columns';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {IconButton} from 'components/IconButton';
import {MatchCard} from 'components/MatchCard';
import {MomentumSparkline} from 'components/MomentumSparkline';
import {QueryContent} from 'components/QueryContent';
import {Screen} from 'components/Screen';
import {SectionLabel} from 'components/SectionLabel';
import {getMatchOverview, type Match} from 'features/matches';
import {translate} from 'i18n';

import {BadgeStrip} from './BadgeStrip';
import {FirstUse} from './FirstUse';
import {PlayActions} from './PlayActions';
import {SyncPrompts} from './SyncPrompts';
import {useHomeViewModel} from './useHomeViewModel';

function LastMatch({match}: {match: Match}): ReactElement {
  return (
    <>
      <SectionLabel label={translate('home.lastMatch')} />
      <MatchCard match={getMatchOverview(match)}>
        <MomentumSparkline match={match} />
      </MatchCard>
    </>
  );
}

export default function Home(): ReactElement {
  const viewModel = useHomeViewModel();
  const settingsButton = (
    <IconButton
      icon={Settings}
      label={translate('settings.title')}
      onPress={viewModel.openSettings}
    />
  );

  if (viewModel.isFirstUse) {
    return (
      <Screen
        kind="tab"
        title={translate('common.appName')}
        trailing={settingsButton}>
        <SyncPrompts />
        <FirstUse
          onNewMatch={viewModel.openMatchSetup}
          onNewNight={viewModel.openEventSetup}
        />
      </Screen>
    );
  }

  return (
    <Screen
      kind="tab"
      isWide
      title={viewModel.greeting}
      overline={viewModel.dayPart}
      trailing={
        <>
          <IconButton
            icon={MapPin}
            label={translate('home.courtsMap')}
            onPress={viewModel.openCourtsMap}
          />
          {settingsButton}
        </>
      }>
      <SyncPrompts />
      <QueryContent
        query={viewModel.latestMatchQuery}
        skeletonHeights={[140, 103, 210]}>
        {latestMatch => (
          <Columns
            first={<PlayActions viewModel={viewModel} />}
            second={
              <>
                {latestMatch && <LastMatch match={latestMatch} />}
                <BadgeStrip />
              </>
            }
          />
        )}
      </QueryContent>
      {viewModel.isEndLiveSheetOpen && (
        <ConfirmSheet
          title={translate('home.endLive.title')}
          message={translate('home.endLive.message')}
          confirmLabel={translate('home.endLive.confirm')}
          onConfirm={viewModel.endLiveMatch}
          onClose={viewModel.closeEndLiveSheet}
        />
      )}
    </Screen>
  );
}
