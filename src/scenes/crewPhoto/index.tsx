import type {ReactElement} from 'react';
import {ActivityIndicator, Image, ScrollView} from 'react-native';

import {ErrorState} from 'components/ErrorState';
import {Screen} from 'components/Screen';
import {translate} from 'i18n';
import {useCrewPhoto} from 'scenes/crew/parts/useCrewPhoto';
import {useRouteParams} from 'scenes/navigation/routes';
import {colors} from 'theme/tokens';

/** Only iOS scroll views zoom. */
const MAX_ZOOM_SCALE = 4;

export default function CrewPhoto(): ReactElement {
  const {photo, title} = useRouteParams<'CrewPhoto'>();
  const {uri, hasFailed, retry} = useCrewPhoto(photo);
  return (
    <Screen title={title} isScrollable={false} isWide>
      <ScrollView
        maximumZoomScale={MAX_ZOOM_SCALE}
        contentContainerClassName="grow justify-center">
        {hasFailed && (
          <ErrorState
            message={translate('crews.errors.unavailable')}
            onRetry={retry}
          />
        )}
        {!uri && !hasFailed && (
          <ActivityIndicator
            aria-label={translate('common.loading')}
            color={colors.textSecondary}
          />
        )}
        {uri ? (
          <Image
            accessible
            accessibilityLabel={title}
            source={{uri}}
            resizeMode="contain"
            style={{flex: 1}}
          />
        ) : null}
      </ScrollView>
    </Screen>
  );
}
