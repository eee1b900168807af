import {
  isSuperTiebreakIndex,
  parseResultEntry,
  type EntryError,
  type SetEntry,
} from 'features/insights';
import type {MatchRules} from 'features/scoring';
import {translate} from 'i18n';

export function formatEntryError(
  error: EntryError,
  rules: MatchRules,
  entries: readonly SetEntry[],
): string {
  if (error.type !== 'impossibleSet') {
    return translate(`insights.addResult.error.${error.type}`);
  }
  const {A, B} = entries[error.setIndex].score;
  const score = `${A.trim()}–${B.trim()}`;
  if (rules.sport === 'pickleball') {
    return translate('insights.addResult.error.impossibleGame', {
      score,
      points: rules.gameTo,
    });
  }
  if ('sets' in parseResultEntry({...rules, superTiebreak: true}, entries)) {
    return translate('insights.addResult.error.superTiebreakOff', {
      score,
      rule: translate('match.rules.superTiebreak'),
    });
  }
  return isSuperTiebreakIndex(rules, error.setIndex)
    ? translate('insights.addResult.error.impossibleSuperTiebreak', {score})
    : translate('insights.addResult.error.impossibleSet', {
        score,
        games: rules.tiebreakAt,
        longGames: rules.tiebreakAt + 1,
        shortGames: rules.tiebreakAt - 1,
      });
}
