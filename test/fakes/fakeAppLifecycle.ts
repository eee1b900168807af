import {createListeners} from './listeners';

export function createFakeAppLifecycle() {
  const {subscribe, emit} = createListeners<boolean>();
  return {subscribe, setForeground: emit};
}
