import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {ErrorText} from 'components/ErrorText';
import {Stepper} from 'components/Stepper';
import {Text} from 'components/Text';
import {
  getScoreboard,
  isActionLegal,
  TEAMS,
  ZERO_SCORE,
  type MatchAction,
  type MatchState,
  type Team,
  type TeamScore,
} from 'features/scoring';
import {translate} from 'i18n';

const MAX_POINTS = 99;

type ScoreCorrectionProps = {
  state: MatchState;
  teamNames: Record<Team, string>;
  onApply(action: MatchAction): void;
};

type CounterRowProps = {
  label: string;
  teamNames: Record<Team, string>;
  score: TeamScore;
  scoreTexts?: Record<Team, string>;
  max: number;
  onChange(score: TeamScore): void;
};

function CounterRow({
  label,
  teamNames,
  score,
  scoreTexts,
  max,
  onChange,
}: CounterRowProps): ReactElement {
  return (
    <View className="gap-1">
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <View className="flex-row gap-3">
        {TEAMS.map(team => (
          <View key={team} className="flex-1 gap-1">
            <Text
              variant="captionStrong"
              tone={`team${team}`}
              numberOfLines={1}>
              {teamNames[team]}
            </Text>
            <Stepper
              label={translate('liveScore.correct.counter', {
                team: teamNames[team],
                counter: label,
              })}
              value={score[team]}
              valueText={scoreTexts?.[team]}
              max={max}
              onChange={value => onChange({...score, [team]: value})}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

export function ScoreCorrection({
  state,
  teamNames,
  onApply,
}: ScoreCorrectionProps): ReactElement {
  const [points, setPoints] = useState(state.points);
  const [games, setGames] = useState(
    state.sport === 'padel' ? state.games : ZERO_SCORE,
  );
  const action: MatchAction = {type: 'correctScore', points, games};
  const isLegal = isActionLegal(state, action);
  const preview = getScoreboard(
    state.sport === 'padel' ? {...state, points, games} : {...state, points},
  );
  return (
    <>
      {state.sport === 'padel' && !preview.isSuperTiebreak && (
        <CounterRow
          label={translate('liveScore.correct.games')}
          teamNames={teamNames}
          score={games}
          max={state.rules.tiebreakAt}
          onChange={setGames}
        />
      )}
      <CounterRow
        label={translate('liveScore.correct.points')}
        teamNames={teamNames}
        score={points}
        scoreTexts={preview.points}
        max={MAX_POINTS}
        onChange={setPoints}
      />
      {!isLegal && <ErrorText text={translate('liveScore.correct.illegal')} />}
      <Button
        label={translate('liveScore.correct.apply')}
        isDisabled={!isLegal}
        onPress={() => onApply(action)}
      />
    </>
  );
}
