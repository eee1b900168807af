import {clsx} from 'clsx';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {ScorePanel} from 'components/ScorePanel';
import {Text} from 'components/Text';
import type {Scoreboard, Sport, Team} from 'features/scoring';
import {translate} from 'i18n';

import {ServeRow} from './ServeRow';

export const SET_SEPARATOR = '\u2002';

/** Only primitives and stable references, so that a rally renders just the panel that changed. */
export type TeamPanelProps = {
  sport: Sport;
  team: Team;
  name: string;
  points: string;
  /** The team's score in each completed set, joined by `SET_SEPARATOR`. */
  setScoresText: string;
  /** Null when the current set is not counted in games. */
  gamesWon: number | null;
  /** Both are null while the other team serves. */
  serveText: string | null;
  serveSide: Scoreboard['serveSide'] | null;
  isSunlight: boolean;
  isDisabled: boolean;
  onRally(team: Team): void;
  onLongPress(): void;
};

const SetScores = memo(function SetScoresContent({
  setScoresText,
  gamesWon,
  isSunlight,
}: Pick<
  TeamPanelProps,
  'setScoresText' | 'gamesWon' | 'isSunlight'
>): ReactElement {
  const tone = isSunlight ? 'inverse' : 'primary';
  return (
    <>
      <Text variant="figure" tone={tone} className="px-1 opacity-75">
        {setScoresText}
      </Text>
      {gamesWon !== null && (
        <View
          className={clsx(
            'min-w-11 items-center rounded-md',
            isSunlight ? 'bg-sunlightSurface' : 'bg-black/40',
          )}>
          <Text variant="title" tone={tone}>
            {gamesWon}
          </Text>
        </View>
      )}
    </>
  );
});

/** A screen reader reads only this label, not the text inside the panel. */
function formatPanelLabel({
  name,
  points,
  setScoresText,
  gamesWon,
  serveText,
}: TeamPanelProps): string {
  const counts = [...setScoresText.split(SET_SEPARATOR), String(gamesWon ?? '')]
    .filter(Boolean)
    .join(', ');
  return [
    translate('liveScore.rallyLabel', {team: name, points}),
    counts && translate('display.setsLabel', {counts}),
    serveText,
  ]
    .filter(Boolean)
    .join('. ');
}

export const TeamPanel = memo(function TeamPanelContent(
  props: TeamPanelProps,
): ReactElement {
  const {
    sport,
    setScoresText,
    gamesWon,
    serveText,
    serveSide,
    onRally,
    ...panelProps
  } = props;
  const {team, isSunlight} = panelProps;
  return (
    <ScorePanel
      {...panelProps}
      label={formatPanelLabel(props)}
      onPress={() => onRally(team)}
      trailing={
        <SetScores
          setScoresText={setScoresText}
          gamesWon={gamesWon}
          isSunlight={isSunlight}
        />
      }
      footer={
        serveText &&
        serveSide && (
          <ServeRow
            sport={sport}
            team={team}
            text={serveText}
            side={serveSide}
            isSunlight={isSunlight}
          />
        )
      }
    />
  );
});
