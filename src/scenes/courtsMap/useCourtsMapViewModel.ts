import {useMemo, useState} from 'react';

import type {Query} from 'components/QueryContent';
import {useListCourtSummariesQuery} from 'data/redux/courts/queries';
import {
  createPinIndex,
  type CourtSummary,
  type PinIndex,
} from 'features/courts';
import {useAppSelector} from 'hooks/useStore';
import {useStackNavigation} from 'scenes/navigation/routes';

export type CourtsMapViewModel = {
  courtsQuery: Query<CourtSummary[]>;
  pinIndex: PinIndex;
  /** The courts of a tapped pin, when there are several to choose from. */
  choices: CourtSummary[] | null;
  hasLiveMatch: boolean;
  selectCourts(courts: CourtSummary[]): void;
  closeChoices(): void;
  openCourt(courtId: string): void;
  /** Opens the live match, or else Match Setup. */
  openMatch(): void;
};

export function useCourtsMapViewModel(): CourtsMapViewModel {
  const navigation = useStackNavigation();
  const courtsQuery = useListCourtSummariesQuery();
  const hasLiveMatch = useAppSelector(state => state.liveMatch.match !== null);
  const [choices, setChoices] = useState<CourtSummary[] | null>(null);
  const pinIndex = useMemo(
    () => createPinIndex(courtsQuery.data ?? []),
    [courtsQuery.data],
  );

  function openCourt(courtId: string): void {
    setChoices(null);
    navigation.navigate('Court', {courtId});
  }

  return {
    courtsQuery,
    pinIndex,
    choices,
    hasLiveMatch,
    selectCourts: courts =>
      courts.length === 1 ? openCourt(courts[0].id) : setChoices(courts),
    closeChoices: () => setChoices(null),
    openCourt,
    openMatch: () =>
      hasLiveMatch
        ? navigation.navigate('LiveScore')
        : navigation.navigate('MatchSetup'),
  };
}
