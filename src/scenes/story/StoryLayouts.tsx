import type {ReactElement} from 'react';
import {View} from 'react-native';

import {FixedText} from 'components/FixedText';
import {Skew} from 'components/Skew';
import type {StoryContent} from 'data/redux/stories/queries';
import {getMatchOutcome} from 'features/matches';
import {getLeader} from 'features/scoring';
import {DEFAULT_STAT_IDS} from 'features/stories';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {useUnits} from 'hooks/useUnits';
import {formatDate, joinDetails, translate} from 'i18n';
import {colors} from 'theme/tokens';

import {formatStat} from './formatStat';
import {ScoreBar} from './ScoreBar';

type LayoutProps = {content: StoryContent; unit: number};

function ResultTag({content: {match}, unit}: LayoutProps): ReactElement {
  const label = joinDetails(
    translate(`match.sport.${match.setup.rules.sport}`),
    translate(`match.outcome.${getMatchOutcome(match.winner)}`),
  );
  return (
    <View className="flex-row">
      <Skew>
        <View
          className={match.winner === 'A' ? 'bg-teamA' : 'bg-white'}
          style={{
            borderRadius: 5 * unit,
            paddingVertical: 4 * unit,
            paddingHorizontal: 12 * unit,
          }}>
          <FixedText
            size={12 * unit}
            color={colors.black}
            style={{letterSpacing: unit}}>
            {label.toUpperCase()}
          </FixedText>
        </View>
      </Skew>
    </View>
  );
}

function StatRow({content, unit}: LayoutProps): ReactElement {
  const units = useUnits();
  const stats = content.stats.filter(({id}) => DEFAULT_STAT_IDS.includes(id));
  return (
    <View
      className="flex-row justify-between self-stretch"
      style={{paddingHorizontal: 4 * unit}}>
      {stats.map(stat => (
        <View key={stat.id}>
          <FixedText size={22 * unit}>{formatStat(stat, units)}</FixedText>
          <FixedText size={13 * unit} weight="regular">
            {translate(`story.stat.${stat.id}`)}
          </FixedText>
        </View>
      ))}
    </View>
  );
}

function PosterLayout(props: LayoutProps): ReactElement {
  const {content, unit} = props;
  return (
    <View className="flex-1 justify-end" style={{gap: 12 * unit}}>
      <ResultTag {...props} />
      <FixedText size={46 * unit} style={{lineHeight: 52 * unit}}>
        {translate(`story.headline.${content.headline}`)}
      </FixedText>
      <ScoreBar match={content.match} unit={unit} />
      <StatRow {...props} />
    </View>
  );
}

/** Leaves most of the photo uncovered. */
function BroadcastLayout(props: LayoutProps): ReactElement {
  const {
    content: {match},
    unit,
  } = props;
  return (
    <View className="flex-1 justify-end" style={{gap: 8 * unit}}>
      <View className="flex-row items-center justify-between">
        <ResultTag {...props} />
        <FixedText size={13 * unit} weight="bold">
          {formatDate(match.startedAt, {
            day: 'numeric',
            month: 'short',
            year: 'numeric',
          })}
        </FixedText>
      </View>
      <ScoreBar match={match} unit={unit} />
    </View>
  );
}

function NumeralsLayout(props: LayoutProps): ReactElement {
  const {
    content: {match},
    unit,
  } = props;
  const teamNames = usePlayerNames().getTeamNames(match.setup);
  const numeralSize = (match.sets.length === 3 ? 84 : 100) * unit;
  return (
    <View className="flex-1 justify-end" style={{gap: 12 * unit}}>
      <View
        className="flex-1 items-center justify-center"
        style={{gap: 8 * unit}}>
        <ResultTag {...props} />
        <FixedText size={22 * unit} numberOfLines={1}>
          {teamNames.A}
        </FixedText>
        <View>
          {match.sets.map(({score}, setIndex) => (
            <FixedText
              key={setIndex}
              size={numeralSize}
              color={getLeader(score) === 'A' ? colors.teamA : colors.text}
              style={{
                textAlign: 'center',
                marginVertical: -0.18 * numeralSize,
              }}>
              {`${score.A}–${score.B}`}
            </FixedText>
          ))}
        </View>
        <FixedText size={18 * unit} weight="bold" numberOfLines={1}>
          {teamNames.B}
        </FixedText>
      </View>
      <StatRow {...props} />
    </View>
  );
}

export const LAYOUT_COMPONENTS = {
  poster: PosterLayout,
  broadcast: BroadcastLayout,
  numerals: NumeralsLayout,
};
