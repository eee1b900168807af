import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';

import {addResult} from 'data/redux/insights/thunks';
import {showNotice} from 'data/redux/notice/slice';
import {selectPlayers} from 'data/redux/players/selectors';
import {
  EMPTY_SET_ENTRY,
  isScoreTextEmpty,
  parseResultEntry,
  type EntryError,
  type SetEntry,
} from 'features/insights';
import {
  dropUnavailablePlayers,
  getDraftLineup,
  getDraftRules,
  setLineupPlayer,
  type Lineup,
  type LineupSlot,
  type MatchDraft,
} from 'features/players';
import type {MatchRules} from 'features/scoring';
import {useCommand} from 'hooks/useCommand';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n';
import {useStackNavigation} from 'scenes/navigation/routes';

const EMPTY_ENTRIES = [EMPTY_SET_ENTRY, EMPTY_SET_ENTRY, EMPTY_SET_ENTRY];

type AddResultViewModel = {
  draft: MatchDraft;
  rules: MatchRules;
  lineup: Lineup;
  dayMs: number;
  entries: SetEntry[];
  /** Null until the first attempt to save. */
  error: EntryError | null;
  isSaving: boolean;
  isDiscardSheetOpen: boolean;
  changeDraft(changes: Partial<MatchDraft>): void;
  changeRules(rules: MatchRules): void;
  changePlayer(slot: LineupSlot, playerId: string | null): void;
  changeEntry(setIndex: number, entry: SetEntry): void;
  changeDay(dayMs: number): void;
  saveResult(): void;
  confirmDiscard(): void;
  closeDiscardSheet(): void;
};

/** Starts from the last Match Setup, and leaves that draft unchanged. */
export function useAddResultViewModel(): AddResultViewModel {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const {isRunning, runCommand} = useCommand();
  const lastDraft = useAppSelector(state => state.matchSetup);
  const players = useAppSelector(selectPlayers);
  const [draft, setDraft] = useState(() =>
    dropUnavailablePlayers(lastDraft, players),
  );
  const [dayMs, setDayMs] = useState(() => Date.now());
  const [entries, setEntries] = useState(EMPTY_ENTRIES);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const rules = getDraftRules(draft);
  const parsed = parseResultEntry(rules, entries);

  const hasTypedScore = entries.some(({score}) => !isScoreTextEmpty(score));
  usePreventRemove(hasTypedScore, ({data: {action}}) =>
    // Only `saveResult` replaces the scene.
    action.type === 'REPLACE'
      ? navigation.dispatch(action)
      : setBlockedAction(action),
  );

  function changeDraft(changes: Partial<MatchDraft>): void {
    setDraft(current => ({...current, ...changes}));
  }

  return {
    draft,
    rules,
    lineup: getDraftLineup(draft),
    dayMs,
    entries,
    error: isErrorShown && 'error' in parsed ? parsed.error : null,
    isSaving: isRunning,
    isDiscardSheetOpen: blockedAction !== null,
    changeDraft,
    changeRules: nextRules =>
      changeDraft({rules: {...draft.rules, [nextRules.sport]: nextRules}}),
    changePlayer: (slot, playerId) =>
      changeDraft({lineup: setLineupPlayer(draft.lineup, slot, playerId)}),
    changeEntry: (setIndex, entry) =>
      setEntries(current =>
        current.map((other, index) => (index === setIndex ? entry : other)),
      ),
    changeDay: setDayMs,
    saveResult() {
      if ('error' in parsed) {
        setIsErrorShown(true);
        // The field's own message may be scrolled out of view.
        const text = translate('insights.addResult.checkScore');
        dispatch(showNotice({text, tone: 'error'}));
        return;
      }
      runCommand(async () => {
        const matchId = await dispatch(addResult({draft, dayMs, ...parsed}));
        const text = translate('insights.addResult.saved');
        dispatch(showNotice({text, tone: 'success'}));
        navigation.replace('MatchSummary', {matchId});
      });
    },
    confirmDiscard() {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    closeDiscardSheet: () => setBlockedAction(null),
  };
}
