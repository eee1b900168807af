import type {ReactElement} from 'react';
import {View} from 'react-native';

import {FixedText} from 'components/FixedText';
import type {MatchOverview} from 'features/matches';
import {getLeader, getOpponent, TEAMS} from 'features/scoring';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {colors} from 'theme/tokens';

type ScoreBarProps = {match: MatchOverview; unit: number};

/** The score as a broadcast shows it: a row per team, a column per set. */
export function ScoreBar({match, unit}: ScoreBarProps): ReactElement {
  const teamNames = usePlayerNames().getTeamNames(match.setup);
  return (
    <View
      className="bg-black/70"
      style={{
        borderRadius: 16 * unit,
        paddingVertical: 8 * unit,
        paddingHorizontal: 12 * unit,
      }}>
      {TEAMS.map(team => (
        <View
          key={team}
          className="flex-row items-center"
          style={{height: 36 * unit}}>
          <View
            style={{
              width: 4 * unit,
              height: 21 * unit,
              marginRight: 9 * unit,
              borderRadius: 2 * unit,
              backgroundColor: colors[`team${team}`],
            }}
          />
          <FixedText
            size={17 * unit}
            weight="extrabold"
            numberOfLines={1}
            style={{flex: 1}}>
            {teamNames[team]}
          </FixedText>
          {match.sets.map(({score}, setIndex) => (
            <FixedText
              key={setIndex}
              size={25 * unit}
              color={
                getLeader(score) === getOpponent(team)
                  ? colors.textSecondary
                  : colors.text
              }
              style={{width: 40 * unit, textAlign: 'center'}}>
              {score[team]}
            </FixedText>
          ))}
        </View>
      ))}
    </View>
  );
}
