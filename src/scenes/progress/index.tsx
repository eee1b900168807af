import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type {ReactElement} from 'react';
import {Pressable} from 'react-native';

import {Icon} from 'components/Icon';
import {Screen} from 'components/Screen';
import {SegmentedControl} from 'components/SegmentedControl';
import {Text} from 'components/Text';
import type {Sport} from 'features/scoring';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

import {LeaderboardsPanel} from './LeaderboardsPanel';
import {TrendsPanel} from './TrendsPanel';
import {PROGRESS_SECTIONS, useProgressViewModel} from './useProgressViewModel';
import {WeekPanel} from './WeekPanel';

type SportToggleProps = {sport: Sport; onPress(): void};

function SportToggle({sport, onPress}: SportToggleProps): ReactElement {
  const sportName = translate(`match.sport.${sport}`);
  return (
    <Pressable
      role="button"
      aria-label={translate('progress.switchSport', {sport: sportName})}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 rounded-md bg-card px-3 active:opacity-60">
      <Text variant="bodyStrong" isCompact>
        {sportName}
      </Text>
      <Icon icon={ArrowLeftRight} color={colors.teamA} size={16} />
    </Pressable>
  );
}

export default function Progress(): ReactElement {
  const {section, sport, selectSection, toggleSport} = useProgressViewModel();
  return (
    <Screen
      kind="tab"
      title={translate('progress.title')}
      isWide
      trailing={
        sport &&
        section !== 'leaderboards' && (
          <SportToggle sport={sport} onPress={toggleSport} />
        )
      }>
      <SegmentedControl
        label={translate('progress.sections.label')}
        options={PROGRESS_SECTIONS.map(value => ({
          value,
          label: translate(`progress.sections.${value}`),
        }))}
        value={section}
        onChange={selectSection}
      />
      {sport && section === 'trends' && <TrendsPanel sport={sport} />}
      {sport && section === 'week' && <WeekPanel sport={sport} />}
      {section === 'leaderboards' && <LeaderboardsPanel />}
    </Screen>
  );
}
