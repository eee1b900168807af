import {useFocusEffect} from '@react-navigation/native';

import {useServices} from './useServices';

/** Keeps the screen on while the calling scene has the focus. */
export function useScreenWakeLock(): void {
  useFocusEffect(useServices().screenWakeLock.acquireLock);
}
