import {createContext, use, useEffect, useEffectEvent} from 'react';

import type {Translate} from './i18n';
import type {Display} from './services';
import type {WatchController} from './session/watchController';
import type {WatchState} from './session/watchState';

type Wear = {
  controller: WatchController;
  state: WatchState;
  display: Display;
  translate: Translate;
  /** The shorter side of the screen, in dp. */
  screenSize: number;
};

export const WearContext = createContext<Wear | null>(null);

export function useWear(): Wear {
  const wear = use(WearContext);
  if (!wear) {
    throw new Error('useWear must be called below <WearApp>');
  }
  return wear;
}

export function useBackButton(onBack: () => void): void {
  const {display} = useWear();
  const goBack = useEffectEvent(onBack);
  useEffect(() => display.subscribeToBack(() => goBack()), [display]);
}
