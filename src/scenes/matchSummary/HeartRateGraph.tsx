import {memo, type ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';

import {ChartFrame} from 'components/ChartFrame';
import {
  CHART_INSET,
  createLinePath,
  createScale,
  findNearestIndex,
  type ChartPoint,
} from 'components/ChartFrame/geometry';
import {
  AXIS_HEIGHT,
  AxisLabel,
  ChartCursor,
  GridLine,
} from 'components/ChartFrame/marks';
import {
  MAX_SAMPLE_INTERVAL_MS,
  type HeartRateAnalysis,
} from 'features/insights';
import {formatNumber, formatTime, translate} from 'i18n';
import {colors} from 'theme/tokens';

const HEIGHT = 140;
const PLOT_HEIGHT = HEIGHT - AXIS_HEIGHT;
const VALUE_LABEL_WIDTH = 24;

type PlotProps = {heartRate: HeartRateAnalysis; width: number};

function getTimeDomain({
  samples,
  markers,
}: HeartRateAnalysis): [number, number] {
  const rallyTimesMs = markers.map(({rally}) => rally.timestampMs);
  return [
    Math.min(samples[0].timestampMs, ...rallyTimesMs),
    Math.max(samples[samples.length - 1].timestampMs, ...rallyTimesMs),
  ];
}

function createProjection({
  heartRate,
  width,
}: PlotProps): (timestampMs: number, bpm: number) => ChartPoint {
  const getX = createScale(getTimeDomain(heartRate), [
    CHART_INSET,
    width - VALUE_LABEL_WIDTH - CHART_INSET,
  ]);
  const getY = createScale(
    [heartRate.maxBpm, heartRate.minBpm],
    [CHART_INSET, PLOT_HEIGHT - CHART_INSET],
  );
  return (timestampMs, bpm) => ({x: getX(timestampMs), y: getY(bpm)});
}

// Memoized because it holds a marker per rally, and moving the cursor must not redraw them.
const Plot = memo(function PlotContent({heartRate, width}: PlotProps) {
  const {samples, markers, minBpm, maxBpm} = heartRate;
  const projectPoint = createProjection({heartRate, width});
  const [startMs, endMs] = getTimeDomain(heartRate);
  const plotWidth = width - VALUE_LABEL_WIDTH;
  const lines: ChartPoint[][] = [];
  samples.forEach(({timestampMs, bpm}, index) => {
    if (
      index === 0 ||
      timestampMs - samples[index - 1].timestampMs > MAX_SAMPLE_INTERVAL_MS
    ) {
      lines.push([]);
    }
    lines[lines.length - 1].push(projectPoint(timestampMs, bpm));
  });
  return (
    <>
      {[maxBpm, (minBpm + maxBpm) / 2, minBpm].map((bpm, index) => {
        const {y} = projectPoint(startMs, bpm);
        return (
          <G key={index}>
            <GridLine y={y} width={plotWidth} />
            <AxisLabel x={width} y={y + 4} textAnchor="end">
              {formatNumber(bpm)}
            </AxisLabel>
          </G>
        );
      })}
      <Path
        d={lines.map(createLinePath).join('')}
        fill="none"
        stroke={colors.textMuted}
        strokeWidth={1.25}
        strokeLinejoin="round"
      />
      {markers.map(({rally, bpm}, index) => {
        const {x, y} = projectPoint(rally.timestampMs, bpm);
        const color = colors[`team${rally.winner}`];
        // A lost rally is a ring, so that colour is not the only difference.
        return (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={1.9}
            fill={rally.winner === 'A' ? color : colors.card}
            stroke={color}
            strokeWidth={1.2}
          />
        );
      })}
      <AxisLabel x={0} y={HEIGHT - 3}>
        {formatTime(startMs)}
      </AxisLabel>
      <AxisLabel x={plotWidth} y={HEIGHT - 3} textAnchor="end">
        {formatTime(endMs)}
      </AxisLabel>
    </>
  );
});

type HeartRateGraphProps = {
  heartRate: HeartRateAnalysis;
  /** An index of `heartRate.markers`. */
  selectedIndex: number | null;
  onSelect(markerIndex: number): void;
};

export function HeartRateGraph({
  heartRate,
  selectedIndex,
  onSelect,
}: HeartRateGraphProps): ReactElement {
  const {markers, minBpm, maxBpm} = heartRate;
  const selected = selectedIndex === null ? null : markers[selectedIndex];

  function selectNearestMarker(x: number, width: number): void {
    const projectPoint = createProjection({heartRate, width});
    const positions = markers.map(
      ({rally, bpm}) => projectPoint(rally.timestampMs, bpm).x,
    );
    onSelect(findNearestIndex(positions, x));
  }

  return (
    <ChartFrame
      height={HEIGHT}
      label={translate('insights.heartRate.summary', {
        min: formatNumber(minBpm),
        max: formatNumber(maxBpm),
        marked: markers.length,
      })}
      onTouch={markers.length > 0 ? selectNearestMarker : undefined}>
      {width => (
        <>
          <Plot heartRate={heartRate} width={width} />
          {selected && (
            <ChartCursor
              {...createProjection({heartRate, width})(
                selected.rally.timestampMs,
                selected.bpm,
              )}
              height={PLOT_HEIGHT}
              color={colors[`team${selected.rally.winner}`]}
            />
          )}
        </>
      )}
    </ChartFrame>
  );
}
