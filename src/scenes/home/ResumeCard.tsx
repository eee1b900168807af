import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ScoreTable} from 'components/ScoreTable';
import {Tag} from 'components/Tag';
import {getMatchOverview} from 'features/matches';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n';

import {HeroCard} from './HeroCard';

/** It selects the live match itself, so that a rally does not render the rest of Home. */
export function ResumeCard({onPress}: {onPress(): void}): ReactElement | null {
  const isFocused = useIsFocused();
  const match = useAppSelector(
    state => state.liveMatch.match,
    // Behind Live Score, rendering would only slow each tap.
    (previous, next) => previous === next || !isFocused,
  );
  const {getTeamNames} = usePlayerNames();
  if (!match) {
    return null;
  }
  return (
    <HeroCard
      title={translate('home.resume')}
      subtitle={translate(`match.sport.${match.setup.rules.sport}`)}
      onPress={onPress}>
      <View className="flex-row">
        <Tag
          tone="teamA"
          label={translate(
            match.writer === 'watch' ? 'home.liveOnWatch' : 'home.live',
          )}
        />
      </View>
      <View className="rounded-lg bg-background px-3 py-2">
        <ScoreTable
          teamNames={getTeamNames(match.setup)}
          sets={getMatchOverview(match).sets}
        />
      </View>
    </HeroCard>
  );
}
