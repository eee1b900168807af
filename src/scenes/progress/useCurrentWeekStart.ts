import {useEffect, useState} from 'react';

import {getWeekStart} from 'features/insights';
import {useServices} from 'hooks/useServices';

/** A tab stays mounted for days, so the week is read again whenever the app returns to the foreground. */
export function useCurrentWeekStart(): number {
  const {appLifecycle} = useServices();
  const [weekStartMs, setWeekStartMs] = useState(() =>
    getWeekStart(Date.now()),
  );
  useEffect(
    () =>
      appLifecycle.subscribe(() => setWeekStartMs(getWeekStart(Date.now()))),
    [appLifecycle],
  );
  return weekStartMs;
}
