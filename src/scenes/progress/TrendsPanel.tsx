import TrendingUp from 'lucide-react-native/icons/trending-up';
import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {Columns} from 'components/Columns';
import {EmptyState} from 'components/EmptyState';
import {LockedPreview} from 'components/LockedPreview';
import {QueryContent} from 'components/QueryContent';
import type {Trends} from 'data/redux/insights/loaders';
import type {Sport} from 'features/scoring';
import {translate} from 'i18n';

import {PartnersAndRivals} from './PartnersAndRivals';
import {RecordTiles} from './RecordTiles';
import {TrendCard, TrendPreview} from './TrendCard';
import {useTrendsViewModel} from './useTrendsViewModel';

export function TrendsPanel({sport}: {sport: Sport}): ReactElement {
  const {trendsQuery, isUnlocked, openPaywall, openAddResult, openMatch} =
    useTrendsViewModel(sport);

  function renderTrends({trend, records}: Trends): ReactElement {
    if (records.matchCount === 0) {
      return (
        <EmptyState
          icon={TrendingUp}
          title={translate(`progress.empty.title.${sport}`)}
          message={translate('progress.empty.message')}>
          <Button
            label={translate('history.addResult')}
            variant="secondary"
            onPress={openAddResult}
          />
        </EmptyState>
      );
    }
    if (!isUnlocked) {
      return (
        <LockedPreview
          title={translate('progress.locked.trends.title')}
          message={translate('progress.locked.trends.message')}
          onUnlock={openPaywall}>
          <TrendPreview sport={sport} trend={trend} />
        </LockedPreview>
      );
    }
    return (
      <Columns
        first={<TrendCard key={sport} sport={sport} trend={trend} />}
        second={
          <>
            <RecordTiles
              sport={sport}
              records={records}
              onOpenMatch={openMatch}
            />
            <PartnersAndRivals />
          </>
        }
      />
    );
  }

  return (
    <QueryContent query={trendsQuery} skeletonHeights={[320, 108, 108]}>
      {renderTrends}
    </QueryContent>
  );
}
