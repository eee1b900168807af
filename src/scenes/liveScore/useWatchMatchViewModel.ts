import {useState} from 'react';

import type {RootState} from 'data/redux/types';
import {takeOverMatch} from 'data/redux/watch/thunks';
import {useCommand} from 'hooks/useCommand';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';

type LinkState =
  | 'waiting'
  | 'busy'
  | 'scoring'
  | 'disconnected'
  | 'incompatible';

type WatchMatchViewModel = {
  linkState: LinkState;
  isConfirming: boolean;
  isTakingOver: boolean;
  setIsConfirming(isConfirming: boolean): void;
  takeOver(): void;
};

function getLinkState(watch: RootState['watch'], matchId: string): LinkState {
  if (watch.isIncompatible) {
    return 'incompatible';
  }
  if (watch.pendingHandoverId === matchId) {
    return watch.scoringMatchId && watch.status === 'reachable'
      ? 'busy'
      : 'waiting';
  }
  return watch.status === 'reachable' ? 'scoring' : 'disconnected';
}

export function useWatchMatchViewModel(matchId: string): WatchMatchViewModel {
  const dispatch = useAppDispatch();
  const {isRunning, runCommand} = useCommand();
  const [isConfirming, setIsConfirming] = useState(false);
  return {
    linkState: useAppSelector(state => getLinkState(state.watch, matchId)),
    isConfirming,
    isTakingOver: isRunning,
    setIsConfirming,
    async takeOver() {
      await runCommand(() => dispatch(takeOverMatch(matchId)));
      setIsConfirming(false);
    },
  };
}
