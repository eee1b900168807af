import {countPlayed, type PlayerRecord} from 'features/people';
import {joinDetails, translate} from 'i18n';

/** "12 matches · 3 night games" */
export function formatPlayedCounts(record: PlayerRecord): string {
  const matchCount = countPlayed(record, 'matches');
  const gameCount = countPlayed(record, 'nightGames');
  return (
    joinDetails(
      matchCount > 0 && translate('history.matchCount', {count: matchCount}),
      gameCount > 0 && translate('people.nightGameCount', {count: gameCount}),
    ) || translate('people.notPlayed')
  );
}
