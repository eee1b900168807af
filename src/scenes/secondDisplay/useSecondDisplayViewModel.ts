import {useEffect, useState} from 'react';

import {
  startListening,
  stopListening,
  type ListenerState,
} from 'data/redux/display/slice';
import type {DisplayScore} from 'features/display';
import {useScreenWakeLock} from 'hooks/useScreenWakeLock';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';

export type SecondDisplayViewModel = {
  listener: ListenerState;
  isPhoneConnected: boolean;
  /** Null while the code or the waiting state shows. */
  score: DisplayScore | null;
  showCode(): void;
  restartListener(): void;
};

export function useSecondDisplayViewModel(): SecondDisplayViewModel {
  const dispatch = useAppDispatch();
  const {listener, isPhoneConnected, receivedScore} = useAppSelector(
    state => state.display,
  );
  const [isCodeRequested, setIsCodeRequested] = useState(false);
  if (isCodeRequested && isPhoneConnected) {
    setIsCodeRequested(false);
  }

  useScreenWakeLock();
  useEffect(() => {
    dispatch(startListening());
    return () => {
      dispatch(stopListening());
    };
  }, [dispatch]);

  return {
    listener,
    isPhoneConnected,
    score: isCodeRequested ? null : receivedScore,
    showCode: () => setIsCodeRequested(true),
    restartListener: () => dispatch(startListening()),
  };
}
