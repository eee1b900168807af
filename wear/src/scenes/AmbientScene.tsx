import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {getMatchState, type Match} from 'features/matches';
import {
  formatMatchScore,
  getScoreboard,
  type Scoreboard,
  type Team,
} from 'features/scoring';
import {colors, radii} from 'theme/tokens';

import {Label} from '../components/Label';
import {Numeral} from '../components/Numeral';
import {useWear} from '../useWear';
import {formatCall} from './matchText';

const NUMERAL_SIZE_RATIO = 0.35;

/** The content moves by these offsets, one a minute, against burn-in. */
const BURN_IN_OFFSETS = [0, 2, 0, -2];

type AmbientHalfProps = {team: Team; scoreboard: Scoreboard};

function AmbientHalf({team, scoreboard}: AmbientHalfProps): ReactElement {
  const {screenSize} = useWear();
  return (
    <View style={styles.half}>
      <Numeral
        value={scoreboard.points[team]}
        size={NUMERAL_SIZE_RATIO * screenSize}
        weight="bold"
        color={team === 'A' ? colors.teamA : colors.text}
      />
      {scoreboard.servingTeam === team && <View style={styles.ball} />}
    </View>
  );
}

/** The always-on display: few lit pixels and no controls, so the tap that wakes the watch scores nothing. */
export function AmbientScene({match}: {match: Match | null}): ReactElement {
  const {display, state} = useWear();
  const now = new Date(state.nowMs);
  const translateX = BURN_IN_OFFSETS[now.getMinutes() % BURN_IN_OFFSETS.length];
  const matchState = match && getMatchState(match);
  const scoreboard =
    matchState && match.status === 'live' ? getScoreboard(matchState) : null;
  const time = now.toLocaleTimeString(display.languageTag, {
    hour: 'numeric',
    minute: '2-digit',
  });
  return (
    <View style={[styles.screen, {transform: [{translateX}]}]}>
      {scoreboard && <AmbientHalf team="B" scoreboard={scoreboard} />}
      <View style={scoreboard && styles.band}>
        {matchState && (
          <Label size={20}>
            {scoreboard ? formatCall(scoreboard) : formatMatchScore(matchState)}
          </Label>
        )}
        <Label
          size={matchState ? 14 : 28}
          weight="regular"
          color={colors.textSecondary}>
          {time}
        </Label>
      </View>
      {scoreboard && <AmbientHalf team="A" scoreboard={scoreboard} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, justifyContent: 'center', paddingVertical: 8},
  half: {flex: 1, justifyContent: 'center'},
  band: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: 12,
  },
  ball: {
    width: 12,
    height: 12,
    marginLeft: '17%',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.teamA,
  },
});
