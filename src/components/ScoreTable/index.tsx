import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import {
  formatSetScores,
  getOpponent,
  TEAMS,
  type SetScore,
  type Team,
} from 'features/scoring';
import {translate} from 'i18n';

type ScoreTableProps = {teamNames: Record<Team, string>; sets: SetScore[]};

function SetCell({set, team}: {set: SetScore; team: Team}): ReactElement {
  const isBehind = set.score[team] < set.score[getOpponent(team)];
  return (
    <View className="min-w-9 flex-row justify-center">
      <Text variant="figure" tone={isBehind ? 'muted' : 'primary'}>
        {set.score[team]}
      </Text>
      {isBehind && set.tiebreakPoints && (
        <Text
          variant="footnoteStrong"
          tone="muted"
          isCompact
          className="absolute -right-0.5 top-0">
          {set.tiebreakPoints[team]}
        </Text>
      )}
    </View>
  );
}

export function ScoreTable({teamNames, sets}: ScoreTableProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={translate('match.scoreLabel', {
        teamA: teamNames.A,
        teamB: teamNames.B,
        score: formatSetScores(sets),
      })}
      className="gap-1">
      {TEAMS.map(team => (
        <View key={team} className="flex-row items-center gap-1">
          <View
            className={`mr-1 h-5 w-1 rounded-full ${
              team === 'A' ? 'bg-teamA' : 'bg-teamB'
            }`}
          />
          <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
            {teamNames[team]}
          </Text>
          {sets.map((set, setIndex) => (
            <SetCell key={setIndex} set={set} team={team} />
          ))}
        </View>
      ))}
    </View>
  );
}
