import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import {useEffect, type ReactElement} from 'react';

import {Banner} from 'components/Banner';
import {useFindRestorablePeriodQuery} from 'data/redux/health/queries';
import {restoreMatchHealth} from 'data/redux/health/thunks';
import {useHealthAccess} from 'hooks/useHealthAccess';
import {useAppDispatch} from 'hooks/useStore';
import {translate} from 'i18n';

/** Reads back the health values of a watch match that came from another phone, and asks for access if that needs it. */
export function RestoreBanner({
  matchId,
}: {
  matchId: string;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const {access, storeName, changeAccess} = useHealthAccess();
  const {currentData: period} = useFindRestorablePeriodQuery(matchId);

  useEffect(() => {
    // `denied` concerns writing; HealthKit grants reading separately.
    if (period && (access === 'granted' || access === 'denied')) {
      // After a failure the match shows without them, and its next visit reads again.
      dispatch(restoreMatchHealth(period)).catch(() => undefined);
    }
  }, [access, dispatch, period]);

  return period && access === 'notRequested' ? (
    <Banner
      icon={HeartPulse}
      text={translate('health.restore', {store: storeName})}
      action={{label: translate('health.action.allow'), onPress: changeAccess}}
    />
  ) : null;
}
