import {useMemo, useState} from 'react';

import type {Query} from 'components/QueryContent';
import {useListCourtSummariesQuery} from 'data/redux/courts/queries';
import {
  createPinIndex,
  type CourtSummary,
  type PinIndex,
} from 'features/courts';
import {useStackNavigation} from 'scenes/navigation/routes';

export type CourtsMapViewModel = {
  courtsQuery: Query<CourtSummary[]>;
  pinIndex: PinIndex;
  /** The courts of a tapped pin, when there are several to choose from. */
  choices: CourtSummary[] | null;
  selectCourts(courts: CourtSummary[]): void;
  closeChoices(): void;
  openCourt(courtId: string): void;
};

export function useCourtsMapViewModel(): CourtsMapViewModel {
  const navigation = useStackNavigation();
  const courtsQuery = useListCourtSummariesQuery();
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
    selectCourts: courts =>
      courts.length === 1 ? openCourt(courts[0].id) : setChoices(courts),
    closeChoices: () => setChoices(null),
    openCourt,
  };
}
