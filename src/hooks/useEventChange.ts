import {useState} from 'react';

import {changeEvent} from 'data/redux/events/thunks';
import {
  isCurrentRoundEqual,
  lockCurrentRound,
  type EventChange,
  type EventState,
} from 'features/events';

import {useAppDispatch} from './useStore';

type EventChanges = {
  /** True while a change waits for `answerQuestion`. */
  isQuestionOpen: boolean;
  applyChange(change: EventChange): void;
  /** Applies `change`, but asks first if it would pair the current round again. */
  requestChange(change: EventChange): void;
  answerQuestion(hasRoundStarted: boolean): void;
};

/** A round without a score may already be on court, which only the host knows. */
export function useEventChange(state: EventState): EventChanges {
  const dispatch = useAppDispatch();
  const [pending, setPending] = useState<{change: EventChange} | null>(null);

  function applyChange(change: EventChange): void {
    dispatch(changeEvent(state.event.id, change));
  }

  return {
    isQuestionOpen: pending !== null,
    applyChange,
    requestChange(change) {
      if (isCurrentRoundEqual(state.event, change(state).event)) {
        applyChange(change);
      } else {
        setPending({change});
      }
    },
    answerQuestion(hasRoundStarted) {
      setPending(null);
      if (pending) {
        applyChange(current =>
          pending.change(hasRoundStarted ? lockCurrentRound(current) : current),
        );
      }
    },
  };
}
