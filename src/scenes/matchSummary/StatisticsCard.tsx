import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import {getWinRate, type Tally, type TeamStatistics} from 'features/insights';
import {TEAMS, type Sport, type Team} from 'features/scoring';
import {translate} from 'i18n';
import {formatTally, formatWinRate} from 'i18n/insightText';
import {colors} from 'theme/tokens';

import {SectionCard} from './SectionCard';

const TALLY_KEYS = [
  'points',
  'serve',
  'return',
  'serviceGames',
  'breakPoints',
  'decidingPoints',
  'tiebreakPoints',
  'sideOuts',
] as const;

type Cell = {
  text: string;
  fraction?: string;
  spokenText: string;
  /** The cell's relative share of the bar. */
  weight: number;
};

type ComparisonRowProps = {label: string; cells: Record<Team, Cell>};

function createTallyCell(tally: Tally): Cell {
  return {
    text: formatWinRate(tally),
    fraction: `${tally.wonCount}/${tally.totalCount}`,
    spokenText: formatTally(tally),
    weight: getWinRate(tally) ?? 0,
  };
}

function createCountCell(count: number): Cell {
  return {text: String(count), spokenText: String(count), weight: count};
}

function CellText({cell, team}: {cell: Cell; team: Team}): ReactElement {
  return (
    <View
      className={`grow basis-0 flex-wrap items-baseline gap-x-1 ${
        team === 'A' ? 'flex-row' : 'flex-row-reverse'
      }`}>
      <Text variant="bodyStrong" isCompact>
        {cell.text}
      </Text>
      <Text variant="footnote" tone="secondary" isCompact>
        {cell.fraction}
      </Text>
    </View>
  );
}

function ComparisonRow({label, cells}: ComparisonRowProps): ReactElement {
  const totalWeight = cells.A.weight + cells.B.weight;
  return (
    <View
      accessible
      role="group"
      aria-label={translate('insights.statistics.comparison', {
        label,
        teamA: cells.A.spokenText,
        teamB: cells.B.spokenText,
      })}
      className="gap-1">
      <View className="flex-row items-center gap-1">
        <CellText cell={cells.A} team="A" />
        <Text
          variant="caption"
          tone="secondary"
          isCompact
          className="max-w-[42%] text-center">
          {label}
        </Text>
        <CellText cell={cells.B} team="B" />
      </View>
      <View className="h-1.5 flex-row gap-0.5 rounded-full bg-surface">
        {TEAMS.filter(team => cells[team].weight > 0).map(team => (
          <View
            key={team}
            className="rounded-full"
            style={{
              flexGrow: cells[team].weight / totalWeight,
              backgroundColor: colors[`team${team}`],
            }}
          />
        ))}
      </View>
    </View>
  );
}

type StatisticsCardProps = {sport: Sport; teams: Record<Team, TeamStatistics>};

export function StatisticsCard({
  sport,
  teams: {A, B},
}: StatisticsCardProps): ReactElement {
  const measuredKeys = TALLY_KEYS.filter(
    key => A[key].totalCount + B[key].totalCount > 0,
  );
  return (
    <SectionCard title={translate('insights.statistics.title')}>
      <View aria-hidden className="flex-row justify-between">
        {TEAMS.map(team => (
          <Text key={team} variant="label" tone={`team${team}`}>
            {translate(`match.team.${team}`)}
          </Text>
        ))}
      </View>
      {measuredKeys.map(key => (
        <ComparisonRow
          key={key}
          label={translate(
            key === 'points'
              ? `insights.pointsWon.${sport}`
              : `insights.statistics.${key}`,
          )}
          cells={{A: createTallyCell(A[key]), B: createTallyCell(B[key])}}
        />
      ))}
      <ComparisonRow
        label={translate('insights.statistics.bestRun')}
        cells={{A: createCountCell(A.bestRun), B: createCountCell(B.bestRun)}}
      />
      {measuredKeys.includes('sideOuts') && (
        <Text variant="caption" tone="secondary">
          {translate('insights.statistics.sideOutsHint')}
        </Text>
      )}
    </SectionCard>
  );
}
