import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';

import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {WinLossRecord} from 'components/WinLossRecord';
import type {CourtSummary} from 'features/courts';
import {formatDay, joinDetails, translate} from 'i18n';
import {colors} from 'theme/tokens';

/** "12 matches · Tue" */
export function formatCourtDetails(court: CourtSummary): string {
  return joinDetails(
    court.matchCount > 0
      ? translate('history.matchCount', {count: court.matchCount})
      : translate('courts.noMatches'),
    court.lastPlayedAt !== null && formatDay(court.lastPlayedAt),
    !court.coordinates && translate('courts.unpinned'),
  );
}

export function CourtRow({
  court,
  onPress,
}: {
  court: CourtSummary;
  onPress(): void;
}): ReactElement {
  return (
    <ListRow
      leading={
        court.coordinates ? (
          <Icon icon={MapPin} color={colors.teamA} />
        ) : (
          <Icon icon={MapPinOff} color={colors.textSecondary} />
        )
      }
      title={court.name}
      subtitle={formatCourtDetails(court)}
      trailing={
        court.matchCount > 0 ? <WinLossRecord winLoss={court} /> : undefined
      }
      onPress={onPress}
    />
  );
}
