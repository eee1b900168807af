import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {useChangeAnnouncement} from 'hooks/useChangeAnnouncement';

type PeriodPagerProps = {
  title: string;
  previousLabel: string;
  nextLabel: string;
  isLastPeriod: boolean;
  onMove(offset: -1 | 1): void;
};

/** Names a week or a month, between buttons for the adjacent ones. */
export function PeriodPager({
  title,
  previousLabel,
  nextLabel,
  isLastPeriod,
  onMove,
}: PeriodPagerProps): ReactElement {
  useChangeAnnouncement(title);
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={ChevronLeft}
        label={previousLabel}
        onPress={() => onMove(-1)}
      />
      <Text role="heading" variant="heading" className="flex-1 text-center">
        {title}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={nextLabel}
        isDisabled={isLastPeriod}
        onPress={() => onMove(1)}
      />
    </View>
  );
}
