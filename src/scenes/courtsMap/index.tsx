import MapPinned from 'lucide-react-native/icons/map-pinned';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {QueryContent} from 'components/QueryContent';
import {Screen} from 'components/Screen';
import {Sheet} from 'components/Sheet';
import {translate} from 'i18n';

import {CourtRow} from './CourtRow';
import {MapAndList} from './MapAndList';
import {useCourtsMapViewModel} from './useCourtsMapViewModel';

export default function CourtsMap(): ReactElement {
  const viewModel = useCourtsMapViewModel();
  const {courtsQuery, choices} = viewModel;
  return (
    <Screen
      title={translate('courts.title')}
      isWide
      isScrollable={!courtsQuery.data?.length}>
      <QueryContent query={courtsQuery} skeletonHeights={[380, 240]}>
        {courts =>
          courts.length > 0 ? (
            <MapAndList courts={courts} viewModel={viewModel} />
          ) : (
            <EmptyState
              icon={MapPinned}
              title={translate('courts.empty.title')}
              message={translate('courts.empty.message')}>
              <Button
                label={translate(
                  viewModel.hasLiveMatch ? 'home.resume' : 'home.newMatch',
                )}
                onPress={viewModel.openMatch}
              />
            </EmptyState>
          )
        }
      </QueryContent>
      {choices && (
        <Sheet
          title={translate('courts.choices', {count: choices.length})}
          onClose={viewModel.closeChoices}>
          <View>
            {choices.map(court => (
              <CourtRow
                key={court.id}
                court={court}
                onPress={() => viewModel.openCourt(court.id)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </Screen>
  );
}
