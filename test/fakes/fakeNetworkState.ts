import {createListeners} from './listeners';

export function createFakeNetworkState() {
  const listeners = createListeners<boolean>();
  let isOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listener(isOnline);
      return listeners.subscribe(listener);
    },
    isOnline: () => isOnline,
    setOnline(value: boolean) {
      isOnline = value;
      listeners.emit(value);
    },
  };
}
