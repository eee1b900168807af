import type {LucideIcon} from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Flame from 'lucide-react-native/icons/flame';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';

import {SectionLabel} from 'components/SectionLabel';
import {StatTileGrid, type StatTile} from 'components/StatTileGrid';
import type {MatchRecord, PersonalRecords} from 'features/insights';
import type {Sport} from 'features/scoring';
import {useUnits} from 'hooks/useUnits';
import {
  formatDuration,
  formatPercent,
  formatSpeed,
  translate,
  type TranslationKey,
} from 'i18n';
import {formatRallyCount} from 'i18n/insightText';
import {colors} from 'theme/tokens';

type TileStyle = {icon: LucideIcon; color: string; labelKey: TranslationKey};

const TILE_STYLES = {
  topSmash: {
    icon: Zap,
    color: colors.highlight,
    labelKey: 'insights.workout.topSmash',
  },
  streak: {
    icon: Flame,
    color: colors.teamB,
    labelKey: 'progress.records.longestStreak',
  },
  bestRun: {
    icon: Activity,
    color: colors.teamA,
    labelKey: 'insights.statistics.bestRun',
  },
  pointWinRate: {
    icon: Target,
    color: colors.teamA,
    labelKey: 'progress.records.bestPointWinRate',
  },
  longestMatch: {
    icon: Timer,
    color: colors.silver,
    labelKey: 'progress.records.longestMatch',
  },
  comebacks: {
    icon: Trophy,
    color: colors.highlight,
    labelKey: 'progress.records.comebacks',
  },
} satisfies Record<string, TileStyle>;

function createTile({labelKey, ...style}: TileStyle, value: string): StatTile {
  return {...style, value, label: translate(labelKey)};
}

function createWinCountTile(style: TileStyle, count: number): StatTile | null {
  return count > 0
    ? createTile(style, translate('progress.records.winCount', {count}))
    : null;
}

type RecordTilesProps = {
  sport: Sport;
  records: PersonalRecords;
  onOpenMatch(matchId: string): void;
};

export function RecordTiles({
  sport,
  records,
  onOpenMatch,
}: RecordTilesProps): ReactElement | null {
  const units = useUnits();

  const createMatchTile = (
    style: TileStyle,
    record: MatchRecord | null,
    formatValue: (value: number) => string,
  ): StatTile | null =>
    record && {
      ...createTile(style, formatValue(record.value)),
      onPress: () => onOpenMatch(record.matchId),
    };

  const tiles = [
    createMatchTile(TILE_STYLES.topSmash, records.topSmashKmh, speedKmh =>
      formatSpeed(speedKmh, units),
    ),
    createWinCountTile(TILE_STYLES.streak, records.longestWinStreak),
    createMatchTile(TILE_STYLES.bestRun, records.bestRun, count =>
      formatRallyCount(sport, count),
    ),
    createMatchTile(
      TILE_STYLES.pointWinRate,
      records.bestPointWinRate,
      formatPercent,
    ),
    createMatchTile(
      TILE_STYLES.longestMatch,
      records.longestMatchMs,
      formatDuration,
    ),
    createWinCountTile(TILE_STYLES.comebacks, records.comebackCount),
  ];
  return tiles.some(Boolean) ? (
    <>
      <SectionLabel label={translate('progress.records.title')} />
      <StatTileGrid tiles={tiles} />
    </>
  ) : null;
}
