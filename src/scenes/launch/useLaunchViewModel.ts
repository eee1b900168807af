import {useEffect, useState} from 'react';

import {
  isNewerSchemaError,
  startRuntime,
  type AppStore,
} from 'data/redux/store';
import {useServices} from 'hooks/useServices';
import {resolveLocale, setLocale} from 'i18n';

type LaunchState =
  | {status: 'starting'}
  | {status: 'ready'; store: AppStore}
  | {status: 'failed' | 'newer'};

export function useLaunchViewModel(): {launch: LaunchState; retry(): void} {
  const services = useServices();
  const [launch, setLaunch] = useState<LaunchState>({status: 'starting'});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const starting = startRuntime(services);
    starting.then(
      ({store}) => setLaunch({status: 'ready', store}),
      error => {
        setLocale(resolveLocale('device', services.locale.getLanguageTags()));
        setLaunch({status: isNewerSchemaError(error) ? 'newer' : 'failed'});
      },
    );
    return () => {
      // A failed start has nothing to stop, and was reported above.
      starting.then(runtime => runtime.stopRuntime()).catch(() => undefined);
    };
  }, [services, attemptCount]);

  return {launch, retry: () => setAttemptCount(attemptCount + 1)};
}
