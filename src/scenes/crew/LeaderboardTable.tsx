import Crown from 'lucide-react-native/icons/crown';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Avatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {FixedText} from 'components/FixedText';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {Crew, LeaderboardRow} from 'features/crews';
import {formatNumber, translate} from 'i18n';
import {formatMemberName} from 'i18n/crewText';
import {colors, fontSizes, gradients} from 'theme/tokens';

const RANK_COLORS = [colors.highlight, colors.silver, colors.bronze];
const COLUMN_WIDTHS = {played: 48, won: 38, points: 42};
const COLUMNS = ['played', 'won', 'points'] as const;

type RowProps = {crew: Crew; row: LeaderboardRow};

function Leader({crew, row}: RowProps): ReactElement {
  const name = formatMemberName(crew, row.authorRef);
  return (
    <Card
      gradient={gradients.highlight}
      className="flex-row items-center gap-3">
      <View className="items-center gap-0.5">
        <Icon icon={Crown} color={colors.highlight} />
        <Avatar name={name} isMe={row.authorRef === crew.myRef} size={48} />
      </View>
      <View className="flex-1">
        <Text variant="label" tone="highlight" isCompact>
          {translate('crews.leaderboard.leader')}
        </Text>
        <Text variant="figure" numberOfLines={2}>
          {name}
        </Text>
      </View>
      <View className="items-center">
        <FixedText size={40}>{formatNumber(row.points)}</FixedText>
        <Text variant="label" tone="secondary" isCompact>
          {translate('crews.leaderboard.points')}
        </Text>
      </View>
    </Card>
  );
}

function TableRow({crew, row}: RowProps): ReactElement {
  const name = formatMemberName(crew, row.authorRef);
  const {rank, points, playedCount: played, wonCount: won} = row;
  const values = {played, won, points};
  return (
    <View
      accessible
      role="group"
      aria-label={translate('crews.leaderboard.row', {...values, rank, name})}
      className="min-h-12 flex-row items-center border-t border-cardBorder py-1">
      <FixedText
        size={fontSizes.base.size}
        color={(played > 0 && RANK_COLORS[rank - 1]) || colors.textSecondary}
        style={{minWidth: 24}}>
        {rank}
      </FixedText>
      <Avatar name={name} isMe={row.authorRef === crew.myRef} size={28} />
      <View className="flex-1 pl-2.5">
        <Text variant="bodyStrong" numberOfLines={2} isCompact>
          {name}
        </Text>
      </View>
      {COLUMNS.map(column => (
        <FixedText
          key={column}
          size={fontSizes[column === 'points' ? 'lg' : 'base'].size}
          weight={column === 'points' ? 'black' : 'regular'}
          color={column === 'points' ? colors.text : colors.textSecondary}
          style={{minWidth: COLUMN_WIDTHS[column], textAlign: 'right'}}>
          {formatNumber(values[column])}
        </FixedText>
      ))}
    </View>
  );
}

export function LeaderboardTable({
  crew,
  rows,
}: {
  crew: Crew;
  rows: LeaderboardRow[];
}): ReactElement {
  const hasSoleLeader = rows[0].rank === 1 && rows[1]?.rank !== 1;
  return (
    <>
      {hasSoleLeader && <Leader crew={crew} row={rows[0]} />}
      <Card padding="rows">
        <View aria-hidden className="flex-row items-center justify-end py-2">
          <FixedText
            size={fontSizes.xs.size}
            weight="bold"
            color={colors.textSecondary}
            style={{flex: 1, textTransform: 'uppercase'}}>
            {translate('crews.leaderboard.standings')}
          </FixedText>
          {COLUMNS.map(column => (
            <FixedText
              key={column}
              size={fontSizes.xs.size}
              weight="bold"
              color={colors.textSecondary}
              style={{
                minWidth: COLUMN_WIDTHS[column],
                textAlign: 'right',
                textTransform: 'uppercase',
              }}>
              {translate(`crews.leaderboard.${column}`)}
            </FixedText>
          ))}
        </View>
        {rows.map(row => (
          <TableRow key={row.authorRef} crew={crew} row={row} />
        ))}
      </Card>
    </>
  );
}
