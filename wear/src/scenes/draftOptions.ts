import {
  DEFAULT_MATCH_DRAFT,
  getDraftLineup,
  type MatchDraft,
} from 'features/players';
import {
  getOpponent,
  SPORTS,
  type MatchRules,
  type PadelRules,
  type PickleballRules,
} from 'features/scoring';
import type {PhoneSettings} from 'features/watch';

import type {Translate} from '../i18n';
import {formatLength, formatOtherPlayers} from './matchText';

/** One row of the options. A tap replaces the draft with `nextDraft`. */
type DraftOption = {name: string; value: string; nextDraft: MatchDraft};

type RuleOption = {name: string; value: string; nextRules: MatchRules};

function getNextValue<const Value>(
  values: readonly Value[],
  current: Value,
): Value {
  return values[(values.indexOf(current) + 1) % values.length];
}

function listPadelOptions(
  translate: Translate,
  rules: PadelRules,
): RuleOption[] {
  const deuceMode = getNextValue(
    ['advantage', 'golden', 'star'],
    rules.deuceMode,
  );
  const thirdSet: RuleOption = {
    name: translate('wear.options.thirdSet'),
    value: translate(
      rules.superTiebreak ? 'liveScore.superTiebreak' : 'wear.options.fullSet',
    ),
    nextRules: {...rules, superTiebreak: !rules.superTiebreak},
  };
  return [
    {
      name: translate('match.rules.deuce.label'),
      value: translate(`match.rules.deuceName.${rules.deuceMode}`),
      nextRules: {...rules, deuceMode},
    },
    {
      name: translate('match.rules.length'),
      value: formatLength(translate, rules),
      nextRules: {...rules, setsToWin: getNextValue([1, 2], rules.setsToWin)},
    },
    ...(rules.setsToWin === 2 ? [thirdSet] : []),
    {
      name: translate('wear.options.gamesPerSet'),
      value: String(rules.tiebreakAt),
      nextRules: {...rules, tiebreakAt: getNextValue([4, 6], rules.tiebreakAt)},
    },
  ];
}

function listPickleballOptions(
  translate: Translate,
  rules: PickleballRules,
): RuleOption[] {
  const scoring = getNextValue(['sideout', 'rally'], rules.scoring);
  return [
    {
      name: translate('match.rules.scoring.label'),
      value: translate(`match.rules.scoring.${rules.scoring}`),
      nextRules: {...rules, scoring},
    },
    {
      name: translate('match.rules.gameTo'),
      value: String(rules.gameTo),
      nextRules: {...rules, gameTo: getNextValue([11, 15, 21], rules.gameTo)},
    },
    {
      name: translate('match.rules.length'),
      value: formatLength(translate, rules),
      nextRules: {...rules, gamesToWin: getNextValue([1, 2], rules.gamesToWin)},
    },
  ];
}

/** Switches between the players last chosen on the phone and no names. */
function listPlayerOptions(
  translate: Translate,
  draft: MatchDraft,
  settings: PhoneSettings | null,
): DraftOption[] {
  const formatNames = ({lineup}: MatchDraft): string | null =>
    formatOtherPlayers(
      getDraftLineup({...draft, lineup}),
      settings?.playerNames ?? {},
    );
  if (!settings || formatNames(settings.draft) === null) {
    return [];
  }
  const names = formatNames(draft);
  const {lineup} = names ? DEFAULT_MATCH_DRAFT : settings.draft;
  return [
    {
      name: translate('wear.options.players'),
      value: names ?? translate('wear.options.noNames'),
      nextDraft: {...draft, lineup},
    },
  ];
}

export function listDraftOptions(
  translate: Translate,
  draft: MatchDraft,
  settings: PhoneSettings | null,
): DraftOption[] {
  const ruleOptions =
    draft.sport === 'padel'
      ? listPadelOptions(translate, draft.rules.padel)
      : listPickleballOptions(translate, draft.rules.pickleball);
  const format = getNextValue(['doubles', 'singles'], draft.format);
  const firstServingTeam = getOpponent(draft.firstServingTeam);
  return [
    {
      name: translate('match.sportLabel'),
      value: translate(`match.sport.${draft.sport}`),
      nextDraft: {...draft, sport: getNextValue(SPORTS, draft.sport)},
    },
    {
      name: translate('wear.options.firstServe'),
      value: translate(`match.team.${draft.firstServingTeam}`),
      nextDraft: {...draft, firstServingTeam},
    },
    {
      name: translate('match.rules.format.label'),
      value: translate(`match.rules.format.${draft.format}`),
      nextDraft: {...draft, format},
    },
    ...ruleOptions.map(({nextRules, ...option}) => ({
      ...option,
      nextDraft: {...draft, rules: {...draft.rules, [draft.sport]: nextRules}},
    })),
    ...listPlayerOptions(translate, draft, settings),
  ];
}
