import {useGetHealthAccessQuery} from 'data/redux/health/queries';
import {requestHealthAccess} from 'data/redux/health/thunks';
import type {HealthAccess} from 'features/health';
import {translate} from 'i18n';

import {useCommand} from './useCommand';
import {useServices} from './useServices';
import {useAppDispatch} from './useStore';

type HealthAccessState = {
  /** Undefined until the health store has answered. */
  access: HealthAccess | undefined;
  storeName: string;
  /** Shows the permission dialog the first time, and the health store's settings after that. */
  changeAccess(): void;
};

export function useHealthAccess(): HealthAccessState {
  const {health} = useServices();
  const dispatch = useAppDispatch();
  const {runCommand} = useCommand();
  const {data, isError} = useGetHealthAccessQuery();
  const access = isError ? 'unavailable' : data;
  return {
    access,
    storeName: translate(`health.store.${health.store}`),
    changeAccess: () =>
      runCommand(
        () =>
          access === 'notRequested'
            ? dispatch(requestHealthAccess())
            : health.openSettings(),
        'health.openFailed',
      ),
  };
}
