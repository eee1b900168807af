import Flag from 'lucide-react-native/icons/flag';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserX from 'lucide-react-native/icons/user-x';
import type {ReactElement} from 'react';

import {Banner} from 'components/Banner';
import type {CrewSummary} from 'data/redux/crews/queries';
import {hasCrewEnded} from 'features/crews';
import {translate} from 'i18n';
import {useStackNavigation} from 'scenes/navigation/routes';

import {ConnectionBanner} from './parts/ConnectionBanner';

export function CrewBanners({summary}: {summary: CrewSummary}): ReactElement {
  const navigation = useStackNavigation();
  const {crew, reportCount} = summary;
  return (
    <>
      {crew.status !== 'active' && (
        <Banner
          icon={hasCrewEnded(crew) ? UserX : RefreshCw}
          text={translate(`crews.status.${crew.status}`)}
        />
      )}
      {!hasCrewEnded(crew) && <ConnectionBanner />}
      {reportCount > 0 && (
        <Banner
          icon={Flag}
          text={translate('crews.moderation.count', {count: reportCount})}
          action={{
            label: translate('crews.moderation.review'),
            onPress: () =>
              navigation.navigate('CrewReports', {crewId: crew.id}),
          }}
        />
      )}
    </>
  );
}
