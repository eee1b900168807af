import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {Card} from 'components/Card';
import {GroupedRow} from 'components/GroupedRow';
import {SectionLabel} from 'components/SectionLabel';
import {Text} from 'components/Text';
import type {CourtSummary} from 'features/courts';
import {useLayoutSize} from 'hooks/useLayoutSize';
import {formatNumber, translate} from 'i18n';

import {CourtMap} from './CourtMap';
import {CourtRow} from './CourtRow';
import type {CourtsMapViewModel} from './useCourtsMapViewModel';

type MapAndListProps = {courts: CourtSummary[]; viewModel: CourtsMapViewModel};

function MapCard({viewModel}: {viewModel: CourtsMapViewModel}): ReactElement {
  const {width, height, onLayout} = useLayoutSize();
  return (
    <Card padding="none" style={{flex: 1.25}}>
      <View testID="mapArea" onLayout={onLayout} className="absolute inset-0">
        {width > 0 && (
          <CourtMap
            // A rotation or a new pin frames the courts again.
            key={`${width}x${height}:${viewModel.pinIndex.courts.length}`}
            pinIndex={viewModel.pinIndex}
            size={{width, height}}
            onSelect={viewModel.selectCourts}
          />
        )}
      </View>
    </Card>
  );
}

/** The map stays outside the list, so that their gestures do not compete. */
export function MapAndList({courts, viewModel}: MapAndListProps): ReactElement {
  const {width, height} = useWindowDimensions();
  const isSideBySide = width > height;
  const hasPins = viewModel.pinIndex.courts.length > 0;
  return (
    <View
      className={
        isSideBySide
          ? 'flex-1 flex-row gap-4 px-4 pb-4 pt-2'
          : 'flex-1 gap-2 px-4 pt-2'
      }>
      {hasPins && <MapCard viewModel={viewModel} />}
      <View className="flex-1">
        <FlashList
          data={courts}
          keyExtractor={court => court.id}
          renderItem={({item, index}) => (
            <GroupedRow index={index} rowCount={courts.length}>
              <CourtRow
                court={item}
                onPress={() => viewModel.openCourt(item.id)}
              />
            </GroupedRow>
          )}
          ListHeaderComponent={
            <View className="gap-3 pb-3">
              {!hasPins && (
                <Card className="gap-1">
                  <Text role="heading" variant="figure">
                    {translate('courts.noPins.title')}
                  </Text>
                  <Text tone="secondary">
                    {translate('courts.noPins.message')}
                  </Text>
                </Card>
              )}
              <SectionLabel
                label={translate('courts.list')}
                detail={formatNumber(courts.length)}
              />
            </View>
          }
          contentContainerStyle={{paddingBottom: 16}}
          maintainVisibleContentPosition={{disabled: true}}
        />
      </View>
    </View>
  );
}
