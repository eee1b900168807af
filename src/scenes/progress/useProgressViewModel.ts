import {useState} from 'react';

import {useGetLatestMatchQuery} from 'data/redux/matches/queries';
import type {Sport} from 'features/scoring';

export const PROGRESS_SECTIONS = ['trends', 'week', 'leaderboards'] as const;

type ProgressSection = (typeof PROGRESS_SECTIONS)[number];

type ProgressViewModel = {
  section: ProgressSection;
  /** The sport of the latest match until the user picks one; null while that loads. */
  sport: Sport | null;
  selectSection(section: ProgressSection): void;
  toggleSport(): void;
};

export function useProgressViewModel(): ProgressViewModel {
  const [section, selectSection] = useState<ProgressSection>('trends');
  const [pickedSport, setPickedSport] = useState<Sport | null>(null);
  const {data: latestMatch, isLoading} = useGetLatestMatchQuery();
  const sport = pickedSport ?? latestMatch?.setup.rules.sport ?? 'padel';
  return {
    section,
    sport: isLoading ? null : sport,
    selectSection,
    toggleSport: () =>
      setPickedSport(sport === 'padel' ? 'pickleball' : 'padel'),
  };
}
