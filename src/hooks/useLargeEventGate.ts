import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';

import {useFeatureAccess} from './useFeatureAccess';

type LargeEventGate<Argument> = {
  isLocked: boolean;
  /** Runs the action at once, or opens the Paywall and runs it on return if Pro was bought. */
  runGated(argument: Argument): void;
};

/** Guards `action`, which needs Pro if `isOverFreeLimit`. */
export function useLargeEventGate<Argument = void>(
  isOverFreeLimit: boolean,
  action: (argument: Argument) => void,
): LargeEventGate<Argument> {
  const {isUnlocked, openPaywall} = useFeatureAccess('largeNights');
  const isFocused = useIsFocused();
  const pendingRef = useRef<{argument: Argument} | null>(null);
  const isLocked = !isUnlocked && isOverFreeLimit;

  const continuePending = useEffectEvent(() => {
    const pending = pendingRef.current;
    pendingRef.current = null;
    if (pending && !isLocked) {
      action(pending.argument);
    }
  });

  useEffect(() => {
    if (isFocused) {
      continuePending();
    }
  }, [isFocused]);

  return {
    isLocked,
    runGated(argument) {
      if (isLocked) {
        pendingRef.current = {argument};
        openPaywall();
      } else {
        action(argument);
      }
    },
  };
}
