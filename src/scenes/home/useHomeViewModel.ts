import {useState} from 'react';

import type {Query} from 'components/QueryContent';
import {useCountEventsQuery} from 'data/redux/events/queries';
import {saveAsUnfinished, startRematch} from 'data/redux/liveMatch/thunks';
import {useGetLatestMatchQuery} from 'data/redux/matches/queries';
import {deleteMatch} from 'data/redux/matches/thunks';
import type {Match} from 'features/matches';
import {MY_PLAYER_ID} from 'features/players';
import {useCommand} from 'hooks/useCommand';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {formatDate, translate} from 'i18n';
import {useStackNavigation} from 'scenes/navigation/routes';

export type HomeViewModel = {
  isFirstUse: boolean;
  greeting: string;
  dayPart: string;
  /** The device that scores the live match; null without one. */
  liveMatchWriter: Match['writer'] | null;
  latestMatchQuery: Query<Match | null>;
  isEndLiveSheetOpen: boolean;
  closeEndLiveSheet(): void;
  endLiveMatch(): void;
  openMatchSetup(): void;
  openEventSetup(): void;
  openSettings(): void;
  openCourtsMap(): void;
  resumeMatch(): void;
  playRematch(match: Match): void;
};

function formatDayPart(now: Date): string {
  const weekday = formatDate(now.getTime(), {weekday: 'long'});
  const values = {weekday: weekday[0].toUpperCase() + weekday.slice(1)};
  if (now.getHours() < 12) {
    return translate('home.dayPart.morning', values);
  }
  return now.getHours() < 19
    ? translate('home.dayPart.afternoon', values)
    : translate('home.dayPart.evening', values);
}

export function useHomeViewModel(): HomeViewModel {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const {runCommand} = useCommand();
  const name = usePlayerNames().findName(MY_PLAYER_ID);
  const liveMatchWriter = useAppSelector(
    state => state.liveMatch.match?.writer ?? null,
  );
  const unplayedMatchId = useAppSelector(({liveMatch: {match}}) =>
    match?.actions.length === 0 ? match.id : null,
  );
  const latestMatchQuery = useGetLatestMatchQuery();
  const {data: eventCount} = useCountEventsQuery();
  const [isEndLiveSheetOpen, setIsEndLiveSheetOpen] = useState(false);

  function openMatchSetup(): void {
    if (unplayedMatchId) {
      // A match without a rally has nothing to keep.
      runCommand(async () => {
        await dispatch(deleteMatch(unplayedMatchId));
        navigation.navigate('MatchSetup');
      });
    } else if (liveMatchWriter) {
      setIsEndLiveSheetOpen(true);
    } else {
      navigation.navigate('MatchSetup');
    }
  }

  return {
    isFirstUse:
      !liveMatchWriter && latestMatchQuery.data === null && !eventCount,
    greeting: name
      ? translate('home.greeting', {name})
      : translate('home.anonymousGreeting'),
    dayPart: formatDayPart(new Date()),
    liveMatchWriter,
    latestMatchQuery,
    isEndLiveSheetOpen,
    closeEndLiveSheet: () => setIsEndLiveSheetOpen(false),
    async endLiveMatch() {
      setIsEndLiveSheetOpen(false);
      await dispatch(saveAsUnfinished());
      navigation.navigate('MatchSetup');
    },
    openMatchSetup,
    openEventSetup: () => navigation.navigate('EventSetup'),
    openSettings: () => navigation.navigate('Settings'),
    openCourtsMap: () => navigation.navigate('CourtsMap'),
    resumeMatch: () => navigation.navigate('LiveScore'),
    playRematch: match =>
      runCommand(async () => {
        await dispatch(startRematch(match));
        navigation.navigate('LiveScore');
      }),
  };
}
