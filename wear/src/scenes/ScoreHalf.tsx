import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import type {Team} from 'features/scoring';
import {colors, radii, shadows} from 'theme/tokens';

import {Label} from '../components/Label';
import {Numeral} from '../components/Numeral';
import {useWear} from '../useWear';
import type {ScoreViewModel} from './useScoreViewModel';

const LONG_PRESS_DELAY_MS = 700;

/** As fractions of the screen. On a round one, the content keeps to the wide part of the half. */
const LAYOUT_RATIOS = {
  round: {numeralSize: 0.37, outerPadding: 0.035, sideInset: 0.075},
  square: {numeralSize: 0.42, outerPadding: 0, sideInset: 0.02},
};

const TEAM_COLORS = {
  A: {background: colors.teamASurface, numeral: colors.teamA},
  B: {background: colors.teamBSurface, numeral: colors.text},
};

type ScoreHalfProps = {team: Team; viewModel: ScoreViewModel};

export function ScoreHalf({team, viewModel}: ScoreHalfProps): ReactElement {
  const {display, screenSize, translate} = useWear();
  const {points, servingTeam, completedSets} = viewModel.scoreboard;
  const ratios = LAYOUT_RATIOS[display.isRound ? 'round' : 'square'];
  const [outerEdge, innerEdge] =
    team === 'A' ? ['paddingBottom', 'top'] : ['paddingTop', 'bottom'];
  const sideStyle = {[innerEdge]: 6, width: 0.21 * screenSize};
  const sideInset = ratios.sideInset * screenSize;
  return (
    <Pressable
      role="button"
      aria-label={translate('liveScore.rallyLabel', {
        team: translate(`match.team.${team}`),
        points: points[team],
      })}
      onPress={() => viewModel.scoreRally(team)}
      onLongPress={() => viewModel.setIsEnding(true)}
      delayLongPress={LONG_PRESS_DELAY_MS}
      style={({pressed}) => ({
        flex: 1,
        backgroundColor: TEAM_COLORS[team].background,
        opacity: pressed ? 0.7 : 1,
        [outerEdge]: ratios.outerPadding * screenSize,
      })}>
      <View style={styles.content}>
        <Numeral
          value={points[team]}
          size={ratios.numeralSize * screenSize}
          color={TEAM_COLORS[team].numeral}
        />
        {servingTeam === team && (
          <View style={[styles.side, sideStyle, {left: sideInset}]}>
            <View style={styles.ball} />
          </View>
        )}
        <View style={[styles.side, sideStyle, {right: sideInset}]}>
          {completedSets.map(({score}, setIndex) => (
            <Label
              key={setIndex}
              allowFontScaling={false}
              size={15}
              weight="black">
              {score[team]}
            </Label>
          ))}
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, pointerEvents: 'none'},
  side: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    height: 26,
  },
  ball: {
    width: 14,
    height: 14,
    borderRadius: radii.full,
    backgroundColor: colors.teamA,
    boxShadow: shadows.ball,
  },
});
