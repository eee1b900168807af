import {memo, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {Avatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {OptionGroup} from 'components/OptionGroup';
import {Text, type TextTone, type TextVariant} from 'components/Text';
import {
  getPointsPerGame,
  hasUnequalGameCounts,
  type EventRecord,
  type RosterEntry,
  type Standing,
} from 'features/events';
import {MY_PLAYER_ID} from 'features/players';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {formatNumber, joinDetails, translate} from 'i18n';
import {COMPACT_MAX_SCALE} from 'theme/tokens';

import type {EventRoundsViewModel} from './useEventRoundsViewModel';

const RANKINGS = ['total', 'perGame'] as const;

const CELL_WIDTH = 42;

/** On a narrower window, or with larger text, the names need the avatars' space. */
const MIN_AVATAR_WINDOW_WIDTH = 360;

type CellProps = {
  text: string | number;
  variant?: TextVariant;
  tone?: TextTone;
};

type StandingRowProps = Standing & {
  status?: RosterEntry['status'];
  ranking: EventRecord['ranking'];
  hasAverage: boolean;
};

function Cell({
  text,
  variant = 'body',
  tone = 'secondary',
}: CellProps): ReactElement {
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    COMPACT_MAX_SCALE,
  );
  return (
    <Text
      variant={variant}
      tone={tone}
      isCompact
      className="pl-1.5 text-right"
      style={{minWidth: CELL_WIDTH * fontScale}}>
      {text}
    </Text>
  );
}

function StandingRowContent({
  status = 'active',
  ranking,
  hasAverage,
  ...standing
}: StandingRowProps): ReactElement {
  const {playerId, rank, points, playedCount, wonCount} = standing;
  const name = usePlayerNames().getPlayerName(playerId);
  const {width, fontScale} = useWindowDimensions();
  const hasAvatar = width / fontScale >= MIN_AVATAR_WINDOW_WIDTH;
  const average = formatNumber(getPointsPerGame(standing), 1);
  const statusText =
    status !== 'active' && translate(`events.roster.status.${status}`);
  const emphasis = {variant: 'heading', tone: 'primary'} as const;
  return (
    <View
      accessible
      role="listitem"
      aria-label={joinDetails(
        translate('events.standings.row', {
          rank,
          name,
          points,
          played: playedCount,
          won: wonCount,
        }),
        hasAverage && translate('events.pointsPerGame', {points: average}),
        statusText,
      )}
      className="min-h-11 flex-row items-center border-t border-cardBorder py-1">
      <Text
        variant="bodyStrong"
        tone={rank === 1 && playedCount > 0 ? 'highlight' : 'secondary'}
        isCompact
        className="min-w-6 pr-1">
        {playedCount > 0 ? rank : '–'}
      </Text>
      {hasAvatar && (
        <Avatar name={name} isMe={playerId === MY_PLAYER_ID} size={28} />
      )}
      <View className={hasAvatar ? 'flex-1 pl-2' : 'flex-1'}>
        <Text variant="bodyStrong" numberOfLines={2} isCompact>
          {name}
        </Text>
        {statusText && (
          <Text variant="footnote" tone="secondary" isCompact>
            {statusText}
          </Text>
        )}
      </View>
      <Cell text={playedCount} />
      <Cell text={wonCount} />
      {hasAverage && (
        <Cell text={average} {...(ranking === 'perGame' && emphasis)} />
      )}
      <Cell text={points} {...(ranking === 'total' && emphasis)} />
    </View>
  );
}

/** Memoised, so that a score renders only the rows that it changes. */
const StandingRow = memo(StandingRowContent);

export function StandingsTable({
  viewModel,
}: {
  viewModel: EventRoundsViewModel;
}): ReactElement {
  const {standings} = viewModel;
  const {ranking, roster} = viewModel.state.event;
  const hasAverage = ranking === 'perGame' || hasUnequalGameCounts(standings);
  const columns = (['played', 'won', 'average', 'points'] as const).filter(
    column => hasAverage || column !== 'average',
  );
  return (
    <>
      <Card padding="rows">
        <View className="flex-row items-center py-2">
          <Text
            role="heading"
            variant="label"
            tone="secondary"
            numberOfLines={1}
            isCompact
            className="flex-1">
            {translate('events.standings.title')}
          </Text>
          {columns.map(column => (
            <Cell
              key={column}
              text={translate(`events.standings.${column}`)}
              variant="footnoteStrong"
            />
          ))}
        </View>
        <View role="list">
          {standings.map(standing => (
            <StandingRow
              key={standing.playerId}
              {...standing}
              status={
                roster.find(entry => entry.playerId === standing.playerId)
                  ?.status
              }
              ranking={ranking}
              hasAverage={hasAverage}
            />
          ))}
        </View>
      </Card>
      {hasAverage && (
        <OptionGroup
          label={translate('events.standings.rankBy')}
          options={RANKINGS.map(value => ({
            value,
            label: translate(`events.standings.ranking.${value}`),
          }))}
          value={ranking}
          onChange={viewModel.changeRanking}
        />
      )}
    </>
  );
}
