import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {translate} from 'i18n';
import {colors} from 'theme/tokens';

import {ActionTile} from './ActionTile';
import {HeroCard} from './HeroCard';
import {ResumeCard} from './ResumeCard';
import {RunningNightCard} from './RunningNightCard';
import type {HomeViewModel} from './useHomeViewModel';

export function PlayActions({
  viewModel,
}: {
  viewModel: HomeViewModel;
}): ReactElement {
  const {liveMatchWriter} = viewModel;
  const latestMatch = viewModel.latestMatchQuery.data;
  const newMatchProps = {
    title: translate('home.newMatch'),
    subtitle: translate('home.newMatchHint'),
    onPress: viewModel.openMatchSetup,
  };
  return (
    <>
      {liveMatchWriter ? (
        <ResumeCard onPress={viewModel.resumeMatch} />
      ) : (
        <HeroCard {...newMatchProps} />
      )}
      <RunningNightCard />
      <View className="flex-row flex-wrap gap-3">
        <ActionTile
          icon={Trophy}
          iconColor={colors.highlight}
          title={translate('home.newNight')}
          subtitle={translate('home.newNightHint')}
          onPress={viewModel.openEventSetup}
        />
        {liveMatchWriter === 'phone' && (
          <ActionTile icon={Plus} iconColor={colors.teamA} {...newMatchProps} />
        )}
        {!liveMatchWriter && latestMatch && (
          <ActionTile
            icon={Repeat}
            iconColor={colors.teamA}
            title={translate('home.rematch')}
            subtitle={translate('home.rematchHint')}
            onPress={() => viewModel.playRematch(latestMatch)}
          />
        )}
      </View>
    </>
  );
}
