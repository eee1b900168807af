import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ActionChips} from 'components/ActionChips';
import {Banner} from 'components/Banner';
import {Card} from 'components/Card';
import {FilteredMatchList} from 'components/FilteredMatchList';
import {ProgressTrack} from 'components/ProgressTrack';
import {SectionLabel} from 'components/SectionLabel';
import {Text} from 'components/Text';
import {WinLossRecord} from 'components/WinLossRecord';
import type {CourtSummary} from 'features/courts';
import {countResults, getWinRate} from 'features/people';
import {formatPercent, translate} from 'i18n';
import {formatCourtDetails} from 'scenes/courtsMap/CourtRow';
import {colors, gradients} from 'theme/tokens';

import type {CourtViewModel} from './useCourtViewModel';

function RecordCard({court}: {court: CourtSummary}): ReactElement {
  const winRate = getWinRate(court);
  return (
    <Card gradient={gradients.win} className="gap-2">
      <View>
        <Text role="heading" variant="title">
          {court.name}
        </Text>
        <Text variant="caption" tone="secondary">
          {formatCourtDetails(court)}
        </Text>
      </View>
      {countResults(court) > 0 && (
        <>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <WinLossRecord winLoss={court} variant="display" />
            <Text variant="bodyStrong" tone="secondary">
              {translate('people.player.winRate', {
                percent: formatPercent(winRate),
              })}
            </Text>
          </View>
          <ProgressTrack ratio={winRate} trackColor={colors.teamB} />
        </>
      )}
    </Card>
  );
}

export function CourtDetails({
  court,
  viewModel,
}: {
  court: CourtSummary;
  viewModel: CourtViewModel;
}): ReactElement {
  const {locationFailure, setSheet} = viewModel;
  const renameAction = {
    label: translate('courts.court.rename'),
    icon: Pencil,
    onPress: () => setSheet('rename'),
  };
  const pinAction = court.coordinates
    ? {
        label: translate('courts.court.removePin'),
        icon: MapPinOff,
        onPress: () => setSheet('removePin'),
      }
    : {
        label: translate('courts.court.pinHere'),
        icon: LocateFixed,
        isBusy: viewModel.isLocating,
        onPress: viewModel.pinAtLocation,
      };
  const settingsAction = {
    label: translate('common.openSettings'),
    onPress: viewModel.openSettings,
  };
  return (
    <FilteredMatchList
      filter={{courtId: court.id}}
      emptyText={translate('courts.court.noMatches')}>
      <RecordCard court={court} />
      <ActionChips actions={[renameAction, pinAction]} />
      {locationFailure && (
        <Banner
          icon={MapPinOff}
          text={translate(`courts.court.${locationFailure}`)}
          action={locationFailure === 'denied' ? settingsAction : undefined}
        />
      )}
      <SectionLabel label={translate('courts.court.matches')} />
    </FilteredMatchList>
  );
}
