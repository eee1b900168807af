import type {ReactElement} from 'react';

import {CoachNote} from 'components/CoachNote';
import type {WeeklyReportData} from 'data/redux/insights/loaders';
import {MIN_FOCUS_RALLY_COUNT, type DrillReview} from 'features/coach';
import {translate} from 'i18n';
import {formatTally, formatWinRate} from 'i18n/insightText';

function formatReviewDetail({
  verdict,
  tally,
  previousTally,
}: DrillReview): string {
  return verdict === 'tooFew'
    ? translate('progress.week.tooFewDetail', {
        minimum: MIN_FOCUS_RALLY_COUNT,
        played: tally.totalCount,
      })
    : translate('progress.week.verdictDetail', {
        percent: formatWinRate(tally),
        tally: formatTally(tally),
        previousPercent: formatWinRate(previousTally),
        previousTally: formatTally(previousTally),
      });
}

export function WeekCoachNotes({
  report: {drillReview, nextDrill},
}: {
  report: WeeklyReportData;
}): ReactElement {
  return (
    <>
      {drillReview && (
        <CoachNote
          label={translate('progress.week.drillReview')}
          title={translate(`progress.week.verdict.${drillReview.verdict}`, {
            focus: translate(`coach.focus.${drillReview.drill.focus}`),
          })}
          detail={formatReviewDetail(drillReview)}
          drill={drillReview.drill}
        />
      )}
      {nextDrill && (
        <CoachNote
          label={translate('progress.week.nextDrill')}
          title={translate(`coach.focus.${nextDrill.focus}`)}
          detail={translate('progress.week.nextDrillDetail')}
          drill={nextDrill}
        />
      )}
    </>
  );
}
