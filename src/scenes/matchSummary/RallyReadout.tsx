import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import type {RallyRecord} from 'features/insights';
import {useAnnouncement} from 'hooks/useAnnouncement';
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
  const score = rally && formatRunningScore(rally.stateAfter);
  const outcome = rally && joinDetails(detail, formatRallyOutcome(rally));
  // `aria-live` has no effect on iOS.
  useAnnouncement(rally ? `${score}. ${outcome}` : undefined);
  return (
    <View className="min-h-12 flex-row items-center rounded-md bg-surface">
      <IconButton
        icon={ChevronLeft}
        variant="plain"
        label={translate('insights.rally.previous')}
        isDisabled={selectedIndex === 0}
        onPress={() => onSelect((selectedIndex ?? rallies.length) - 1)}
      />
      <View accessible className="flex-1 py-1">
        {rally && (
          <Text variant="bodyStrong" className="text-center">
            {score}
          </Text>
        )}
        <Text
          variant="caption"
          tone={rally ? `team${rally.winner}` : 'secondary'}
          className="text-center">
          {outcome ?? hint}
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
