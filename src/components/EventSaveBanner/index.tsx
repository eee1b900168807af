import type {ReactElement} from 'react';

import {Banner} from 'components/Banner';
import {saveUnsavedRecords} from 'data/redux/events/thunks';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n';

/** Shown from a failed write of an event until a retry succeeds. */
export function EventSaveBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const hasSaveFailed = useAppSelector(
    state => state.runningEvent.hasSaveFailed,
  );
  return hasSaveFailed ? (
    <Banner
      text={translate('events.saveFailed')}
      action={{
        label: translate('common.retry'),
        onPress: () => dispatch(saveUnsavedRecords()),
      }}
    />
  ) : null;
}
