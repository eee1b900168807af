import type {ReactElement} from 'react';

import {Columns} from 'components/Columns';
import {LockedPreview} from 'components/LockedPreview';
import {PeriodPager} from 'components/PeriodPager';
import {QueryContent} from 'components/QueryContent';
import type {Sport} from 'features/scoring';
import {translate} from 'i18n';

import {useWeekViewModel} from './useWeekViewModel';
import {WeekCoachNotes} from './WeekCoachNotes';
import {WeekComparisonCard, WeekResultCard} from './WeekCards';

export function WeekPanel({sport}: {sport: Sport}): ReactElement {
  const {reportQuery, title, isCurrentWeek, isUnlocked, moveWeek, openPaywall} =
    useWeekViewModel(sport);
  return (
    <>
      {isUnlocked && (
        <PeriodPager
          title={title}
          previousLabel={translate('progress.week.previous')}
          nextLabel={translate('progress.week.next')}
          isLastPeriod={isCurrentWeek}
          onMove={moveWeek}
        />
      )}
      <QueryContent query={reportQuery} skeletonHeights={[140, 140, 220]}>
        {report =>
          isUnlocked ? (
            <Columns
              first={
                <>
                  <WeekResultCard report={report} />
                  <WeekComparisonCard sport={sport} report={report} />
                </>
              }
              second={<WeekCoachNotes report={report} />}
            />
          ) : (
            <LockedPreview
              title={translate('progress.locked.week.title')}
              message={translate('progress.locked.week.message')}
              onUnlock={openPaywall}>
              <WeekResultCard report={report} />
              <WeekComparisonCard sport={sport} report={report} />
            </LockedPreview>
          )
        }
      </QueryContent>
    </>
  );
}
