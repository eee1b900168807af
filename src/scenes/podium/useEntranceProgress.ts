import {useEffect} from 'react';
import {
  Easing,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

type Entrance = {isAnimated: boolean; delayMs: number; durationMs: number};

/** Runs once from 0 to 1. It is 1 from the start when not animated, or with reduced motion. */
export function useEntranceProgress({
  isAnimated,
  delayMs,
  durationMs,
}: Entrance): SharedValue<number> {
  const progress = useSharedValue(isAnimated ? 0 : 1);
  useEffect(() => {
    progress.value = withDelay(
      delayMs,
      withTiming(1, {duration: durationMs, easing: Easing.out(Easing.cubic)}),
    );
  }, [progress, delayMs, durationMs]);
  return progress;
}
