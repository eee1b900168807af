import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ScorePanel} from 'components/ScorePanel';
import {ServeBall} from 'components/ServeBall';
import {Text} from 'components/Text';
import type {Team} from 'features/scoring';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

import {ServeDiagram} from './ServeDiagram';
import type {LiveScoreViewModel} from './useLiveScoreViewModel';

type TeamPanelProps = {team: Team; viewModel: LiveScoreViewModel};

function SetScores({team, viewModel}: TeamPanelProps): ReactElement {
  const {scoreboard, state, settings} = viewModel;
  const tone = settings.isSunlightMode ? 'inverse' : 'primary';
  const hasCurrentSet =
    state.sport === 'padel' && !scoreboard.isSuperTiebreak && !state.winner;
  return (
    <>
      {scoreboard.completedSets.map(({score}, setIndex) => (
        <Text
          key={setIndex}
          variant="figure"
          tone={tone}
          maxFontSizeMultiplier={1.3}
          className="px-1 opacity-75">
          {score[team]}
        </Text>
      ))}
      {hasCurrentSet && (
        <View
          className={clsx(
            'min-w-11 items-center rounded-md',
            settings.isSunlightMode ? 'bg-sunlightSurface' : 'bg-black/40',
          )}>
          <Text variant="title" tone={tone} maxFontSizeMultiplier={1.3}>
            {scoreboard.gamesWon[team]}
          </Text>
        </View>
      )}
    </>
  );
}

function ServeRow({team, viewModel}: TeamPanelProps): ReactElement {
  const isSunlight = viewModel.settings.isSunlightMode;
  return (
    <View className="flex-row items-center gap-2 pr-12">
      <ServeBall isSunlight={isSunlight} />
      <Text
        variant="bodyStrong"
        tone={isSunlight ? 'inverse' : 'primary'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        className="flex-1">
        {viewModel.serveText}
      </Text>
      <ServeDiagram
        sport={viewModel.state.sport}
        team={team}
        side={viewModel.scoreboard.serveSide}
        lineColor={isSunlight ? colors.sunlightText : colors.white}
        areaColor={isSunlight ? colors.sunlightTeamA : colors.teamA}
      />
    </View>
  );
}

export function TeamPanel(props: TeamPanelProps): ReactElement {
  const {team, viewModel} = props;
  const {scoreboard, teamNames} = viewModel;
  const isServing = scoreboard.servingTeam === team && !scoreboard.winner;
  const points = scoreboard.points[team];
  const label = translate('liveScore.rallyLabel', {
    team: teamNames[team],
    points,
  });
  return (
    <ScorePanel
      team={team}
      name={teamNames[team]}
      points={points}
      label={isServing ? `${label}. ${viewModel.serveText}` : label}
      isSunlight={viewModel.settings.isSunlightMode}
      isDisabled={!viewModel.isEditable}
      onPress={() => viewModel.scoreRally(team)}
      onLongPress={() => viewModel.setOpenSheet('end')}
      trailing={<SetScores {...props} />}
      footer={isServing && <ServeRow {...props} />}
    />
  );
}
