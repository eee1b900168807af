import {useState, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {
  getPercentageChange,
  listTrendPoints,
  TREND_MIN_COUNTS,
  TREND_WEEK_COUNT,
  TREND_WINDOW_WEEK_COUNT,
  type TrendMetric,
  type TrendWeek,
} from 'features/insights';
import type {Sport} from 'features/scoring';
import {translate} from 'i18n';
import {
  formatMetricName,
  formatShortDate,
  formatTally,
  formatWinRate,
} from 'i18n/insightText';

import {ChangeText} from './ChangeText';
import {TrendGraph} from './TrendGraph';

const METRICS = Object.keys(TREND_MIN_COUNTS) as TrendMetric[];

type TrendProps = {sport: Sport; trend: readonly TrendWeek[]};

function TrendHeading({name}: {name: string}): ReactElement {
  return (
    <Text role="heading" variant="label" tone="secondary">
      {translate('progress.trend.heading', {
        metric: name,
        weeks: TREND_WEEK_COUNT,
      })}
    </Text>
  );
}

function TooFewNotice({metric}: {metric: TrendMetric}): ReactElement {
  return (
    <View className="min-h-52 justify-center gap-1 px-2">
      <Text variant="heading" className="text-center">
        {translate('progress.trend.tooFewTitle')}
      </Text>
      <Text tone="secondary" className="text-center">
        {translate(
          metric === 'matches'
            ? 'progress.trend.tooFewMatches'
            : 'progress.trend.tooFewRallies',
          {minimum: TREND_MIN_COUNTS[metric], weeks: TREND_WINDOW_WEEK_COUNT},
        )}
      </Text>
    </View>
  );
}

function TrendDetails({
  sport,
  trend,
  metric,
}: TrendProps & {metric: TrendMetric}): ReactElement {
  const [selectedWeekIndex, setSelectedWeekIndex] = useState<number>();
  const points = listTrendPoints(trend, metric);
  if (points.length === 0) {
    return <TooFewNotice metric={metric} />;
  }
  const [first] = points;
  const selected =
    points.find(point => point.weekIndex === selectedWeekIndex) ??
    points[points.length - 1];
  const change = getPercentageChange(first.tally, selected.tally);
  return (
    <>
      <View accessible aria-live="polite">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="display">{formatWinRate(selected.tally)}</Text>
          {selected !== first && change !== null && (
            <ChangeText change={change} sinceMs={first.weekStartMs} />
          )}
        </View>
        <Text variant="caption" tone="secondary">
          {translate('progress.trend.sample', {
            tally: formatTally(selected.tally),
            weeks: TREND_WINDOW_WEEK_COUNT,
            date: formatShortDate(trend[selected.weekIndex].window.startMs),
          })}
        </Text>
      </View>
      <TrendGraph
        name={formatMetricName(sport, metric)}
        trend={trend}
        points={points}
        selected={selected}
        onSelect={setSelectedWeekIndex}
      />
    </>
  );
}

export function TrendCard({sport, trend}: TrendProps): ReactElement {
  const [selectedMetric, setSelectedMetric] = useState<TrendMetric>('matches');
  return (
    <Card className="gap-1.5">
      <TrendHeading name={formatMetricName(sport, selectedMetric)} />
      <TrendDetails sport={sport} trend={trend} metric={selectedMetric} />
      <View
        role="radiogroup"
        aria-label={translate('progress.trend.metricLabel')}
        className="mt-1 flex-row flex-wrap rounded-md bg-surface">
        {METRICS.map(metric => (
          <Pressable
            key={metric}
            role="radio"
            aria-checked={metric === selectedMetric}
            onPress={() => setSelectedMetric(metric)}
            className={`min-h-11 grow items-center justify-center rounded-md border px-2 active:opacity-60 ${
              metric === selectedMetric
                ? 'border-teamA/50 bg-teamASurface'
                : 'border-transparent bg-surface'
            }`}>
            <Text
              variant="captionStrong"
              tone={metric === selectedMetric ? 'teamA' : 'secondary'}>
              {translate(`progress.trend.metric.${metric}`)}
            </Text>
          </Pressable>
        ))}
      </View>
    </Card>
  );
}

/** The win rate without controls, for the locked state. */
export function TrendPreview({sport, trend}: TrendProps): ReactElement {
  return (
    <Card className="gap-1.5">
      <TrendHeading name={formatMetricName(sport, 'matches')} />
      <TrendGraph
        name={formatMetricName(sport, 'matches')}
        trend={trend}
        points={listTrendPoints(trend, 'matches')}
      />
    </Card>
  );
}
