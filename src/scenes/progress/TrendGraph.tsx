import type {ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';

import {ChartFrame} from 'components/ChartFrame';
import {
  CHART_INSET,
  createAreaPath,
  createLinePath,
  createScale,
  findNearestIndex,
} from 'components/ChartFrame/geometry';
import {
  AXIS_HEIGHT,
  AxisLabel,
  ChartCursor,
  GridLine,
} from 'components/ChartFrame/marks';
import {getWinRate, type TrendPoint, type TrendWeek} from 'features/insights';
import {formatPercent, translate} from 'i18n';
import {formatShortDate, formatWinRate} from 'i18n/insightText';
import {colors} from 'theme/tokens';

const HEIGHT = 144;
const PLOT_HEIGHT = HEIGHT - AXIS_HEIGHT;
const VALUE_LABEL_WIDTH = 36;
const AXIS_STEP_COUNT = 10;

type TrendGraphProps = {
  name: string;
  trend: readonly TrendWeek[];
  points: readonly TrendPoint[];
  selected?: TrendPoint;
  onSelect?(weekIndex: number): void;
};

/** The multiples of 10% that enclose `rates` and 50%, at least one step apart. */
function getRateDomain(rates: number[]): [max: number, min: number] {
  const maxStep = Math.ceil(Math.max(0.51, ...rates) * AXIS_STEP_COUNT);
  const minStep = Math.floor(Math.min(0.49, ...rates) * AXIS_STEP_COUNT);
  return [maxStep / AXIS_STEP_COUNT, minStep / AXIS_STEP_COUNT];
}

export function TrendGraph({
  name,
  trend,
  points,
  selected,
  onSelect,
}: TrendGraphProps): ReactElement {
  const rates = points.map(({tally}) => getWinRate(tally) ?? 0);
  const [maxRate, minRate] = getRateDomain(rates);
  const getY = createScale(
    [maxRate, minRate],
    [CHART_INSET, PLOT_HEIGHT - CHART_INSET],
  );
  const lastWeekIndex = trend.length - 1;
  const axisWeeks = [
    {weekIndex: 0, textAnchor: 'start'},
    {weekIndex: Math.round(lastWeekIndex / 2), textAnchor: 'middle'},
    {weekIndex: lastWeekIndex, textAnchor: 'end'},
  ] as const;

  const createXScale = (width: number): ((weekIndex: number) => number) =>
    createScale(
      [0, lastWeekIndex],
      [CHART_INSET, width - VALUE_LABEL_WIDTH - CHART_INSET],
    );

  function selectNearestWeek(x: number, width: number): void {
    const getX = createXScale(width);
    const positions = points.map(({weekIndex}) => getX(weekIndex));
    onSelect?.(points[findNearestIndex(positions, x)].weekIndex);
  }

  function renderPlot(width: number): ReactElement {
    const getX = createXScale(width);
    const line = points.map(({weekIndex}, index) => ({
      x: getX(weekIndex),
      y: getY(rates[index]),
    }));
    return (
      <>
        {[maxRate, (maxRate + minRate) / 2, minRate].map(rate => (
          <G key={rate}>
            <GridLine y={getY(rate)} width={width - VALUE_LABEL_WIDTH} />
            <AxisLabel x={width} y={getY(rate) + 4} textAnchor="end">
              {formatPercent(rate)}
            </AxisLabel>
          </G>
        ))}
        {axisWeeks.map(({weekIndex, textAnchor}) => (
          <AxisLabel
            key={weekIndex}
            x={getX(weekIndex)}
            y={HEIGHT - 3}
            textAnchor={textAnchor}>
            {formatShortDate(trend[weekIndex].weekStartMs)}
          </AxisLabel>
        ))}
        {line.length > 1 && (
          <>
            <Path
              d={createAreaPath(line, getY(minRate))}
              fill={colors.teamA}
              fillOpacity={0.14}
            />
            <Path
              d={createLinePath(line)}
              fill="none"
              stroke={colors.teamA}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
          </>
        )}
        {line.map(({x, y}) => (
          <Circle key={x} cx={x} cy={y} r={2.5} fill={colors.teamA} />
        ))}
        {selected && (
          <ChartCursor
            {...line[points.indexOf(selected)]}
            height={getY(minRate)}
            color={colors.teamA}
          />
        )}
      </>
    );
  }

  return (
    <ChartFrame
      height={HEIGHT}
      label={translate('progress.trend.summary', {
        metric: name,
        values: points
          .map(
            ({weekStartMs, tally}) =>
              `${formatShortDate(weekStartMs)}: ${formatWinRate(tally)}`,
          )
          .join(', '),
      })}
      onTouch={onSelect && selectNearestWeek}>
      {renderPlot}
    </ChartFrame>
  );
}
