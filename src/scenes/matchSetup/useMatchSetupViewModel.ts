import {useState} from 'react';

import {startDraftMatch} from 'data/redux/liveMatch/thunks';
import {changeMatchDraft} from 'data/redux/matchSetup/slice';
import {selectPlayers} from 'data/redux/players/selectors';
import {
  dropUnavailablePlayers,
  getDraftLineup,
  getDraftRules,
  getFirstServerSlot,
  setLineupPlayer,
  type Lineup,
  type LineupSlot,
  type MatchDraft,
} from 'features/players';
import type {MatchRules} from 'features/scoring';
import {useCommand} from 'hooks/useCommand';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {useStackNavigation} from 'scenes/navigation/routes';

type MatchSetupViewModel = {
  draft: MatchDraft;
  rules: MatchRules;
  lineup: Lineup;
  servingSlot: LineupSlot;
  serverName: string;
  isServeSheetOpen: boolean;
  isStarting: boolean;
  setIsServeSheetOpen(isOpen: boolean): void;
  changeDraft(changes: Partial<MatchDraft>): void;
  changeRules(rules: MatchRules): void;
  changePlayer(slot: LineupSlot, playerId: string | null): void;
  startMatch(): void;
};

export function useMatchSetupViewModel(): MatchSetupViewModel {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const {isRunning, runCommand} = useCommand();
  const {getSlotName} = usePlayerNames();
  const [isServeSheetOpen, setIsServeSheetOpen] = useState(false);
  const draft = dropUnavailablePlayers(
    useAppSelector(state => state.matchSetup),
    useAppSelector(selectPlayers),
  );
  const lineup = getDraftLineup(draft);
  const servingSlot = getFirstServerSlot(draft, draft.firstServingTeam);

  function changeDraft(changes: Partial<MatchDraft>): void {
    dispatch(changeMatchDraft(changes));
  }

  return {
    draft,
    rules: getDraftRules(draft),
    lineup,
    servingSlot,
    serverName: getSlotName(lineup, servingSlot),
    isServeSheetOpen,
    isStarting: isRunning,
    setIsServeSheetOpen,
    changeDraft,
    changeRules: rules =>
      changeDraft({rules: {...draft.rules, [rules.sport]: rules}}),
    changePlayer: (slot, playerId) =>
      changeDraft({lineup: setLineupPlayer(draft.lineup, slot, playerId)}),
    startMatch: () =>
      runCommand(async () => {
        await dispatch(startDraftMatch('phone'));
        navigation.replace('LiveScore');
      }),
  };
}
