import {Fragment, type ReactElement} from 'react';
import {Line, Path} from 'react-native-svg';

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
import type {RallyRecord} from 'features/insights';
import {TEAMS} from 'features/scoring';
import {translate} from 'i18n';
import {formatSetName} from 'i18n/insightText';
import {colors} from 'theme/tokens';

/** Keeps a lead of one or two rallies from filling the chart. */
const MIN_LEAD_RANGE = 2;
const MIN_SET_LABEL_WIDTH = 44;

type MomentumGraphProps = {
  rallies: readonly RallyRecord[];
  height: number;
  hasSetLabels?: boolean;
  selectedIndex?: number | null;
  onSelect?(rallyIndex: number): void;
};

/** Plots the lead in rallies won: above the axis for team A, below it for team B. */
export function MomentumGraph({
  rallies,
  height,
  hasSetLabels = false,
  selectedIndex = null,
  onSelect,
}: MomentumGraphProps): ReactElement {
  const leads = [0, ...rallies.map(rally => rally.lead)];
  const maxLead = Math.max(...leads);
  const minLead = Math.min(...leads);
  const plotHeight = hasSetLabels ? height - AXIS_HEIGHT : height;
  const getY = createScale(
    [Math.max(maxLead, MIN_LEAD_RANGE), Math.min(minLead, -MIN_LEAD_RANGE)],
    [CHART_INSET, plotHeight - CHART_INSET],
  );
  const setStartIndexes = rallies.flatMap((rally, index) =>
    rally.setIndex === rallies[index - 1]?.setIndex ? [] : [index],
  );

  const createXScale = (width: number): ((leadIndex: number) => number) =>
    createScale([0, rallies.length], [CHART_INSET, width - CHART_INSET]);

  function selectNearestRally(x: number, width: number): void {
    const getX = createXScale(width);
    const positions = rallies.map((_rally, index) => getX(index + 1));
    onSelect?.(findNearestIndex(positions, x));
  }

  function renderPlot(width: number): ReactElement {
    const getX = createXScale(width);
    const points = leads.map((lead, index) => ({
      x: getX(index),
      y: getY(lead),
    }));
    return (
      <>
        <GridLine y={getY(0)} width={width} />
        {setStartIndexes.slice(1).map(index => (
          <Line
            key={index}
            x1={getX(index)}
            x2={getX(index)}
            y1={0}
            y2={plotHeight}
            stroke={colors.controlBorder}
            strokeDasharray="3 4"
          />
        ))}
        {TEAMS.map(team => {
          // The lead changes by one, so every segment lies on one side of the axis.
          const isLeading = (lead: number): boolean =>
            team === 'A' ? lead > 0 : lead < 0;
          const areaPoints = points.map((point, index) =>
            isLeading(leads[index]) ? point : {x: point.x, y: getY(0)},
          );
          const segments = rallies.map(({lead}, index) =>
            isLeading(leads[index] + lead)
              ? createLinePath(points.slice(index, index + 2))
              : '',
          );
          return (
            <Fragment key={team}>
              <Path
                d={createAreaPath(areaPoints, getY(0))}
                fill={colors[`team${team}`]}
                fillOpacity={0.18}
              />
              <Path
                d={segments.join('')}
                fill="none"
                stroke={colors[`team${team}`]}
                strokeWidth={2}
                strokeLinecap="round"
              />
            </Fragment>
          );
        })}
        {hasSetLabels &&
          setStartIndexes.map(index => {
            const {stateBefore, setIndex} = rallies[index];
            const isAtEdge = width - getX(index) < MIN_SET_LABEL_WIDTH;
            return (
              <AxisLabel
                key={index}
                x={isAtEdge ? width : getX(index)}
                y={height - 3}
                textAnchor={isAtEdge ? 'end' : 'start'}>
                {formatSetName(stateBefore.rules, setIndex)}
              </AxisLabel>
            );
          })}
        {selectedIndex !== null && (
          <ChartCursor
            {...points[selectedIndex + 1]}
            height={plotHeight}
            color={colors[`team${rallies[selectedIndex].winner}`]}
          />
        )}
      </>
    );
  }

  return (
    <ChartFrame
      height={height}
      label={translate('insights.momentum.summary', {
        lead: maxLead,
        deficit: Math.abs(minLead),
      })}
      onTouch={onSelect && selectNearestRally}>
      {renderPlot}
    </ChartFrame>
  );
}
