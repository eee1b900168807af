import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import type {RallyRecord} from 'features/insights';
import {joinDetails, translate} from 'i18n';
import {formatRallyOutcome, formatRunningScore} from 'i18n/insightText';

type RallyReadoutProps = {
  rallies: readonly RallyRecord[];
  selectedIndex: number | null;
  /** Shown until a rally is selected. */
  hint: string;
  /** Precedes the outcome of the selected rally. */
  detail?: string;
  onSelect(rallyIndex: number): void;
};

/** The score after the rally selected on a chart, with buttons that replace the touch gesture. */
export function RallyReadout({
  rallies,
  selectedIndex,
  hint,
  detail,
  onSelect,
}: RallyReadoutProps): ReactElement {
  const rally = selectedIndex === null ? null : rallies[selectedIndex];
  return (
    <View className="min-h-12 flex-row items-center rounded-md bg-surface">
      <IconButton
        icon={ChevronLeft}
        variant="plain"
        label={translate('insights.rally.previous')}
        isDisabled={selectedIndex === 0}
        onPress={() => onSelect((selectedIndex ?? rallies.length) - 1)}
      />
      <View accessible aria-live="polite" className="flex-1 py-1">
        {rally && (
          <Text variant="bodyStrong" className="text-center">
            {formatRunningScore(rally.stateAfter)}
          </Text>
        )}
        <Text
          variant="caption"
          tone={rally ? `team${rally.winner}` : 'secondary'}
          className="text-center">
          {rally ? joinDetails(detail, formatRallyOutcome(rally)) : hint}
        </Text>
      </View>
      <IconButton
        icon={ChevronRight}
        variant="plain"
        label={translate('insights.rally.next')}
        isDisabled={selectedIndex === rallies.length - 1}
        onPress={() => onSelect((selectedIndex ?? -1) + 1)}
      />
    </View>
  );
}
