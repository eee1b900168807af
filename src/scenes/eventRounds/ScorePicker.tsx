import {clsx} from 'clsx';
import {useState, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {Button} from 'components/Button';
import {OptionGroup} from 'components/OptionGroup';
import {Text} from 'components/Text';
import {
  completeScore,
  isGameFinal,
  isGameStarted,
  type EventGame,
  type EventRecord,
} from 'features/events';
import {TEAMS, ZERO_SCORE, type Team, type TeamScore} from 'features/scoring';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {translate} from 'i18n';
import {formatPair} from 'i18n/eventText';

type ScorePickerProps = {
  event: EventRecord;
  game: EventGame;
  initialTeam: Team;
  onPick(score: TeamScore): void;
};

/** Every possible result of a game, as the points of one pair. */
export function ScorePicker({
  event,
  game,
  initialTeam,
  onPick,
}: ScorePickerProps): ReactElement {
  const {pointsPerGame} = event;
  const {getPlayerName} = usePlayerNames();
  const [team, setTeam] = useState(initialTeam);
  const currentPoints = isGameFinal(event, game) ? game.score[team] : null;
  return (
    <>
      <OptionGroup
        label={translate('events.score.pair')}
        options={TEAMS.map(value => ({
          value,
          label: formatPair(game[`pair${value}`], getPlayerName),
        }))}
        value={team}
        hint={translate('events.score.hint', {count: pointsPerGame})}
        onChange={value => setTeam(value)}
      />
      <View className="-m-[3px] flex-row flex-wrap">
        {Array.from({length: pointsPerGame + 1}, (_item, points) => (
          <Pressable
            key={points}
            role="button"
            aria-label={translate('events.score.option', {
              points,
              otherPoints: pointsPerGame - points,
            })}
            onPress={() => onPick(completeScore(pointsPerGame, team, points))}
            className="w-1/5 p-[3px] active:opacity-60">
            <View
              className={clsx(
                'h-13 items-center justify-center rounded-md border',
                points === currentPoints
                  ? 'border-accent bg-accent'
                  : 'border-controlBorder bg-surface',
              )}>
              <Text variant="figure">{points}</Text>
            </View>
          </Pressable>
        ))}
      </View>
      {isGameStarted(game) && event.status === 'running' && (
        <Button
          label={translate('events.score.clear')}
          variant="danger"
          size="small"
          onPress={() => onPick(ZERO_SCORE)}
        />
      )}
    </>
  );
}
