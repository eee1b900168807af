import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {FixedText} from 'components/FixedText';
import {Icon} from 'components/Icon';
import {ScoreNumeral} from 'components/ScoreNumeral';
import {ServeBall} from 'components/ServeBall';
import type {DisplayScore} from 'features/display';
import type {Team} from 'features/scoring';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

import {useBoardPalette} from './useBoardPalette';

/** A longer name is set smaller, on two lines. Each set's column takes the room of three letters. */
const MAX_SHORT_NAME_LENGTH = 19;
const LETTERS_PER_SET = 3;

type TeamSideProps = {
  team: Team;
  score: DisplayScore;
  /** The size of the name; the rest of the header follows it. */
  textSize: number;
  onScoreRally?(winner: Team): void;
};

function describeTeam({team, score, onScoreRally}: TeamSideProps): string {
  const {name, points, sets} = score.teams[team];
  const labelKey = onScoreRally ? 'liveScore.rallyLabel' : 'display.teamLabel';
  const counts = sets.map(({count}) => count).join(', ');
  return [
    translate(labelKey, {team: name, points}),
    counts && translate('display.setsLabel', {counts}),
    score.servingTeam === team && translate('display.serving'),
  ]
    .filter(Boolean)
    .join('. ');
}

function TeamHeader({team, score, textSize}: TeamSideProps): ReactElement {
  const palette = useBoardPalette();
  const {name, sets} = score.teams[team];
  const isShort =
    name.length + sets.length * LETTERS_PER_SET <= MAX_SHORT_NAME_LENGTH;
  const nameSize = textSize * (isShort ? 1 : 0.72);
  return (
    <View
      className="flex-row items-center"
      style={{height: textSize * 2.2, gap: textSize * 0.4}}>
      {score.servingTeam === team && (
        <ServeBall size={textSize * 0.85} isSunlight={palette.isSunlight} />
      )}
      {score.winner === team && (
        <Icon
          icon={Trophy}
          size={textSize * 1.1}
          color={palette.isSunlight ? palette.text : colors.highlight}
        />
      )}
      <FixedText
        size={nameSize}
        color={palette.text}
        numberOfLines={isShort ? 1 : 2}
        style={{flex: 1}}>
        {name}
      </FixedText>
      {sets.map(({count, isLost}, setIndex) => (
        <FixedText
          key={setIndex}
          size={textSize * 1.6}
          color={isLost ? palette.mutedText : palette.text}
          style={{marginLeft: textSize * 0.4}}>
          {count}
        </FixedText>
      ))}
    </View>
  );
}

/** One team's half of the board. With `onScoreRally`, a tap gives it the rally. */
export function TeamSide(props: TeamSideProps): ReactElement {
  const {team, score, textSize, onScoreRally} = props;
  const palette = useBoardPalette();
  const content = (
    <View className="flex-1" style={{paddingHorizontal: textSize * 0.7}}>
      <TeamHeader {...props} />
      <View className="flex-1" style={{marginHorizontal: -textSize * 0.7}}>
        <ScoreNumeral
          value={score.teams[team].points}
          color={palette.numerals[team]}
        />
      </View>
    </View>
  );
  return onScoreRally ? (
    <Pressable
      role="button"
      aria-label={describeTeam(props)}
      onPress={() => onScoreRally(team)}
      className="flex-1 active:opacity-70">
      {content}
    </Pressable>
  ) : (
    <View
      accessible
      role="group"
      aria-label={describeTeam(props)}
      className="flex-1">
      {content}
    </View>
  );
}
