import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Banner} from 'components/Banner';
import {PlayScreen} from 'components/PlayScreen';
import type {Match} from 'features/matches';
import {translate} from 'i18n';

import {LiveHeader} from './LiveHeader';
import {MatchSheet} from './MatchSheet';
import {StatusBand} from './StatusBand';
import {TeamPanel} from './TeamPanel';
import {useLiveScoreViewModel} from './useLiveScoreViewModel';
import {useShownMatch} from './useShownMatch';
import {WatchMatchBanner} from './WatchMatchBanner';

function LiveMatch({match}: {match: Match}): ReactElement {
  const viewModel = useLiveScoreViewModel(match);
  return (
    <PlayScreen isSunlight={viewModel.settings.isSunlightMode}>
      <LiveHeader
        stageText={viewModel.stageText}
        startedAt={match.startedAt}
        onOpenSheet={viewModel.setOpenSheet}
      />
      {viewModel.hasSaveFailed && (
        <View className="pb-2">
          <Banner
            text={translate('liveScore.saveFailed')}
            action={{
              label: translate('common.retry'),
              onPress: viewModel.retrySave,
            }}
          />
        </View>
      )}
      {!viewModel.isEditable && <WatchMatchBanner match={match} />}
      <TeamPanel {...viewModel.getPanelProps('B')} />
      <StatusBand viewModel={viewModel} />
      <TeamPanel {...viewModel.getPanelProps('A')} />
      {viewModel.openSheet && (
        <MatchSheet page={viewModel.openSheet} viewModel={viewModel} />
      )}
    </PlayScreen>
  );
}

export default function LiveScore(): ReactElement | null {
  const match = useShownMatch();
  return match && <LiveMatch key={match.id} match={match} />;
}
