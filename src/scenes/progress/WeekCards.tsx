import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Card} from 'components/Card';
import {ListRow} from 'components/ListRow';
import {Text} from 'components/Text';
import type {WeeklyReport} from 'features/coach';
import {getPercentageChange, type PeriodSummary} from 'features/insights';
import type {Sport} from 'features/scoring';
import {formatDuration, joinDetails, translate} from 'i18n';
import {formatTally, formatWinRate} from 'i18n/insightText';
import {gradients} from 'theme/tokens';

import {ChangeText} from './ChangeText';

const COMPARED_METRICS = [
  'points',
  'serve',
  'return',
  'pressure',
  'recovery',
] as const;

type WeekCardProps = {report: WeeklyReport};

function formatMatchCount({matchCount}: PeriodSummary): string {
  return matchCount === 0
    ? translate('progress.week.empty')
    : translate('history.matchCount', {count: matchCount});
}

function formatWeekDetails({tallies, durationMs}: PeriodSummary): string {
  const {wonCount, totalCount} = tallies.matches;
  return joinDetails(
    totalCount > 0 &&
      translate('progress.week.record', {
        won: wonCount,
        lost: totalCount - wonCount,
      }),
    durationMs > 0 &&
      translate('progress.week.onCourt', {
        duration: formatDuration(durationMs),
      }),
  );
}

export function WeekResultCard({
  report: {week, previousWeek},
}: WeekCardProps): ReactElement {
  const hasWin = week.tallies.matches.wonCount > 0;
  return (
    <Card gradient={hasWin ? gradients.win : undefined} className="gap-2.5">
      <View>
        <Text variant="display">{formatMatchCount(week)}</Text>
        <Text variant="bodyStrong" tone={hasWin ? 'teamA' : 'secondary'}>
          {week.matchCount > 0
            ? formatWeekDetails(week)
            : translate('progress.week.emptyHint')}
        </Text>
      </View>
      <View className="border-t border-cardBorder pt-2.5">
        <Text variant="label" tone="secondary">
          {translate('progress.week.weekBefore')}
        </Text>
        <Text variant="caption" tone="secondary">
          {joinDetails(
            formatMatchCount(previousWeek),
            formatWeekDetails(previousWeek),
          )}
        </Text>
      </View>
    </Card>
  );
}

/** Renders nothing for a week without rallies. */
export function WeekComparisonCard({
  sport,
  report: {week, previousWeek},
}: WeekCardProps & {sport: Sport}): ReactElement | null {
  const metrics = COMPARED_METRICS.filter(
    metric => week.tallies[metric].totalCount > 0,
  );
  if (metrics.length === 0) {
    return null;
  }
  return (
    <Card padding="rows">
      {metrics.map(metric => {
        const tally = week.tallies[metric];
        const previousTally = previousWeek.tallies[metric];
        const change = getPercentageChange(previousTally, tally);
        return (
          <ListRow
            key={metric}
            title={translate(
              metric === 'points'
                ? `insights.pointsWon.${sport}`
                : `coach.focus.${metric}`,
            )}
            subtitle={joinDetails(
              formatTally(tally),
              change !== null &&
                translate('progress.week.was', {
                  percent: formatWinRate(previousTally),
                }),
            )}
            trailing={
              <View className="flex-row items-baseline gap-2.5">
                {change !== null && <ChangeText change={change} />}
                <Text variant="figure">{formatWinRate(tally)}</Text>
              </View>
            }
          />
        );
      })}
    </Card>
  );
}
